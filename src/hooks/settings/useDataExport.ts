import { useAccount } from '../../context/AccountContext';
import { useRuntime } from '../../context/RuntimeContext';
import { buildDataExport } from '../../services/dataExportService';
import { useAction, type Action } from '../useAction';

export function useDataExport(): Action {
  const { api, clock, gateways, accountStore } = useRuntime();
  const account = useAccount();

  return useAction(async () => {
    const file = await buildDataExport(api, clock.getTime());
    const isStillSignedIn = accountStore.getState().account === account;
    if (isStillSignedIn) await gateways.files.shareFile(file);
  });
}
