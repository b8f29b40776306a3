import type { DisplayStatus } from '../../domain/tables';
import type { ColorName } from '../../styles/theme';

export const TEXT_COLORS_BY_STATUS: Record<DisplayStatus, ColorName> = {
  free: 'onFree',
  occupied: 'onOccupied',
  checkPrinted: 'onCheckPrinted',
  openCall: 'onOpenCall',
};
