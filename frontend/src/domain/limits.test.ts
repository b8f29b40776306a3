import openApi from '../../../backend/openapi.json';
import * as limits from './limits';

it.each([
  ['CreateTableBatchRequest.properties.labels.maxItems', limits.MAX_TABLE_COUNT],
  ['CreateTableRequest.properties.label.maxLength', limits.MAX_TABLE_LABEL_LENGTH],
  ['CreateTableRequest.properties.w.maximum', limits.MAX_TABLE_SIZE_MAP_UNITS],
  ['ZoneRequest.properties.name.maxLength', limits.MAX_ZONE_NAME_LENGTH],
  ['OpenTabRequest.properties.guests.maximum', limits.MAX_GUESTS_AT_OPENING],
  ['OpenTabRequest.properties.customerName.anyOf.0.maxLength', limits.MAX_CUSTOMER_NAME_LENGTH],
  ['UpdateTabRequest.properties.allergyNote.anyOf.0.maxLength', limits.MAX_ALLERGY_NOTE_LENGTH],
  ['SendRoundRequest.properties.lines.maxItems', limits.MAX_LINES_PER_ROUND],
  ['RoundLineRequest.properties.qty.maximum', limits.MAX_QTY],
  ['RoundLineRequest.properties.note.maxLength', limits.MAX_NOTE_LENGTH],
  ['CancelLineRequest.properties.reason.maxLength', limits.MAX_NOTE_LENGTH],
  ['CreateItemRequest.properties.optionGroupIds.maxItems', limits.MAX_GROUPS_PER_ITEM],
  ['OptionGroupRequest.properties.choices.maxItems', limits.MAX_CHOICES_PER_GROUP],
  ['CustomItem.properties.name.maxLength', limits.MAX_ITEM_NAME_LENGTH],
  ['CustomItem.properties.priceCents.maximum', limits.MAX_PRICE_CENTS],
  ['CreateRestaurantRequest.properties.name.maxLength', limits.MAX_RESTAURANT_NAME_LENGTH],
  ['CreateRestaurantRequest.properties.serviceFeePct.maximum', limits.MAX_SERVICE_FEE_PCT],
  [
    'CreateRestaurantRequest.properties.managerName.anyOf.0.maxLength',
    limits.MAX_DISPLAY_NAME_LENGTH,
  ],
])("the app's limit equals the server's %s", (schemaPath, limit) => {
  expect(openApi.components.schemas).toHaveProperty(schemaPath, limit);
});
