import type { ScreenMap } from '../types';

export type DataTransferRoutes = {
  PatientImport: undefined;
};

export const dataTransferScreens: Partial<ScreenMap<DataTransferRoutes>> = {};
