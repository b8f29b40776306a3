import { useMutation } from '@tanstack/react-query';
import type { PickedFile } from '../adapters/files';
import { unwrapResponse, type ApiClient } from '../api/client';
import { ApiError } from '../api/errors';
import { MAX_UPLOAD_BYTES, type ImportRow } from '../domain/menuImport';
import { showErrorToast } from '../stores/toastStore';
import { useMenuMutation, type MenuMutation } from './menuEditing';
import { useAppServices } from './services';

export function usePickFile(onPick: (file: PickedFile) => void): MenuMutation<void> {
  const { fileTransfer } = useAppServices().adapters;
  return useMutation({
    async mutationFn() {
      const file = await fileTransfer.pickFile();
      if (file) onPick(file);
    },
    onError: showErrorToast,
  });
}

export function usePreviewImport(): MenuMutation<PickedFile, ImportRow[]> {
  const { api } = useAppServices();
  return useMutation({ mutationFn: (file) => uploadMenuFile(api, file, { dryRun: true }) });
}

export function useApplyImport(): MenuMutation<PickedFile, ImportRow[]> {
  return useMenuMutation((api, file) => uploadMenuFile(api, file, { dryRun: false }));
}

export function useExportMenu(): MenuMutation<void> {
  const { api, adapters } = useAppServices();
  return useMutation({
    async mutationFn() {
      const text = await unwrapResponse(api.GET('/menu/export', { parseAs: 'text' }));
      // Decoding the response can drop the byte order mark, without which Excel misreads UTF-8.
      await adapters.fileTransfer.shareCsv('menu.csv', text.replace(/^\uFEFF?/, '\uFEFF'));
    },
    onError: showErrorToast,
  });
}

async function uploadMenuFile(
  api: ApiClient,
  { name, content }: PickedFile,
  query: { dryRun: boolean },
): Promise<ImportRow[]> {
  // The server would refuse the file only after the phone has loaded all of it into memory.
  if (content.size > MAX_UPLOAD_BYTES) {
    const message = `file must have at most ${MAX_UPLOAD_BYTES} bytes, got ${content.size}`;
    throw new ApiError(413, { code: 'file_too_large', message });
  }
  const formData = new FormData();
  formData.append('file', content, name);
  // The generated type of a binary field is string, so bodySerializer supplies the real body.
  const request = api.POST('/menu/imports', {
    params: { query },
    body: { file: name },
    bodySerializer: () => formData,
  });
  return (await unwrapResponse(request)).rows;
}
