import { useDeviceSetting } from './deviceSettings';
import { useFloor } from './floor';
import { useMenuQuery } from './menu';
import { usePrinterSettings } from './printer';
import { useStaffQuery } from './staff';

export const SETUP_STEPS = ['tables', 'menu', 'printer', 'qrCodes', 'staff'] as const;

export type SetupStep = (typeof SETUP_STEPS)[number];

interface SetupProgress {
  completedSteps: SetupStep[];
  /** Undefined once every step is complete. */
  nextStep: SetupStep | undefined;
}

export function useSetupProgress(): SetupProgress {
  const hasTables = useFloor(({ tables }) => tables.length > 0);
  const categories = useMenuQuery().data?.categories ?? [];
  const { printer } = usePrinterSettings();
  const [hasExportedQrCodes] = useDeviceSetting('hasExportedQrCodes');
  const staff = useStaffQuery().data ?? [];
  const isCompleteByStep: Record<SetupStep, boolean> = {
    tables: hasTables,
    menu: categories.some(({ items }) => items.length > 0),
    printer: printer !== null,
    qrCodes: hasExportedQrCodes,
    staff: staff.length > 1,
  };
  return {
    completedSteps: SETUP_STEPS.filter((step) => isCompleteByStep[step]),
    nextStep: SETUP_STEPS.find((step) => !isCompleteByStep[step]),
  };
}
