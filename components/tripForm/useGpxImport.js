import { usePlatform } from '../../global/platformContext.js';
import { UserError } from '../../shared/domain/errors.js';
import { checkGpxSize, importGpxRoute } from '../../shared/domain/route.js';
import { useAsyncAction } from '../ui/useAsyncAction.js';

async function readFileBytes(file) {
  try {
    return await file.readBytes();
  } catch (error) {
    throw new UserError('This file could not be opened. Save it to your phone and try again.', {
      cause: error,
    });
  }
}

export function useGpxImport(onImported) {
  const { pickFile } = usePlatform();

  return useAsyncAction(async () => {
    const file = await pickFile();
    if (!file) return;
    checkGpxSize(file.sizeBytes);
    onImported(importGpxRoute(await readFileBytes(file)));
  });
}
