import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PickedFile } from '../../adapters/files';
import { getErrorMessage, NetworkError } from '../../api/errors';
import { ImportGuide } from '../../components/menu/ImportGuide';
import { ImportPreview } from '../../components/menu/ImportPreview';
import { MenuScreenLoader } from '../../components/menu/MenuScreenLoader';
import { AppScreen } from '../../components/shell/AppScreen';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { RequestErrorText } from '../../components/ui/ErrorText';
import { Row } from '../../components/ui/Row';
import { Skeleton } from '../../components/ui/Skeleton';
import { countChangedRows, type ImportRow } from '../../domain/menuImport';
import { useApplyImport, usePickFile, usePreviewImport } from '../../hooks/menuFiles';
import type { MemberScreenProps } from '../../navigation/routes';
import { showToast } from '../../stores/toastStore';

export function MenuImportScreen({ navigation }: MemberScreenProps<'MenuImport'>): ReactElement {
  const { t } = useTranslation();
  const preview = usePreviewImport();
  const applyImport = useApplyImport();
  const pickFile = usePickFile(previewFile);
  const file = preview.variables;
  const changedRowCount = countChangedRows(preview.data ?? []);

  function previewFile(pickedFile: PickedFile): void {
    applyImport.reset();
    preview.mutate(pickedFile);
  }

  function finishImport(rows: ImportRow[]): void {
    showToast(t('menu.import.done', { count: countChangedRows(rows) }));
    navigation.goBack();
  }

  function renderContent(): ReactElement {
    if (!file) return <ImportGuide />;
    if (preview.data) return <ImportPreview rows={preview.data} />;
    if (!preview.error) return <Skeleton />;
    return (
      <EmptyState
        icon="alert-circle-outline"
        title={t('menu.import.failedTitle')}
        message={getErrorMessage(preview.error)}
      >
        {preview.error instanceof NetworkError && (
          <Button
            label={t('common.retry')}
            icon="refresh"
            variant="secondary"
            onPress={() => previewFile(file)}
          />
        )}
      </EmptyState>
    );
  }

  const footer = (
    <>
      <RequestErrorText error={applyImport.error} />
      <Row>
        <Button
          label={t(file ? 'menu.import.changeFile' : 'menu.import.chooseFile')}
          variant={preview.isPending || changedRowCount > 0 ? 'secondary' : 'primary'}
          isExpanded
          isLoading={pickFile.isPending}
          onPress={pickFile.mutate}
        />
        {file && changedRowCount > 0 && (
          <Button
            label={t('menu.import.submit', { count: changedRowCount })}
            isExpanded
            isLoading={applyImport.isPending}
            onPress={() => applyImport.mutate(file, { onSuccess: finishImport })}
          />
        )}
      </Row>
    </>
  );
  return (
    <MenuScreenLoader>
      {() => (
        <AppScreen
          title={t('menu.import.title')}
          subtitle={file?.name ?? t('menu.import.formats')}
          footer={footer}
        >
          {renderContent()}
        </AppScreen>
      )}
    </MenuScreenLoader>
  );
}
