import type { Table } from '../../api/types';
import type { IconName } from '../ui/Icon';

export const TABLE_SHAPES = ['square', 'round'] as const;

export const ICONS_BY_SHAPE: Record<Table['shape'], IconName> = {
  square: 'square-outline',
  round: 'ellipse-outline',
};
