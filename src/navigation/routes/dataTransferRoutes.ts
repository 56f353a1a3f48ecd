import { DataExportScreen } from '../../screens/dataTransfer/DataExportScreen';
import { PatientImportScreen } from '../../screens/dataTransfer/PatientImportScreen';
import type { ScreenMap } from '../types';

export type DataTransferRoutes = {
  PatientImport: undefined;
  DataExport: undefined;
};

export const dataTransferScreens: ScreenMap<DataTransferRoutes> = {
  PatientImport: PatientImportScreen,
  DataExport: DataExportScreen,
};
