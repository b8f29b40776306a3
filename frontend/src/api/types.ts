import type { components } from './schema';

/** Every schema of the server's OpenAPI file. `npm run generate:api` regenerates them. */
export type Schemas = components['schemas'];

export type Account = Schemas['AccountResponse'];
export type Call = Schemas['CallResponse'];
export type ChangeSet = Schemas['ChangeSetResponse'];
export type ClosedTab = Schemas['ClosedTabResponse'];
export type DaySummary = Schemas['DaySummaryResponse'];
export type ErrorCode = Schemas['ErrorCode'];
export type ExpectedTab = Schemas['ExpectedTab'];
export type Line = Schemas['LineResponse'];
export type LineOption = Schemas['LineOption'];
export type Member = Schemas['MemberResponse'];
export type MemberRole = Schemas['MemberRole'];
export type Menu = Schemas['MenuResponse'];
export type MenuCategory = Schemas['MenuCategoryResponse'];
export type MenuItem = Schemas['MenuItemResponse'];
export type OptionGroup = Schemas['OptionGroupResponse'];
export type QrCode = Schemas['QrCodeResponse'];
export type Restaurant = Schemas['RestaurantResponse'];
export type Round = Schemas['RoundResponse'];
export type Snapshot = Schemas['SnapshotResponse'];
export type SocketEvents = Schemas['SocketEvents'];
export type StaffMember = Schemas['StaffMemberResponse'];
export type Tab = Schemas['TabResponse'];
export type Table = Schemas['TableResponse'];
export type Ticket = Schemas['TicketResponse'];
export type Totals = Schemas['Totals'];
export type Zone = Schemas['ZoneResponse'];

export interface Membership {
  member: Member;
  restaurant: Restaurant;
}
