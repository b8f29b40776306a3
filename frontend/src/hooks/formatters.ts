import { useTranslation } from 'react-i18next';
import { getFormatters, type Formatters } from '../domain/formatters';
import { useMembership } from './services';

export function useFormatters(): Formatters {
  const { i18n } = useTranslation();
  return getFormatters(useMembership().restaurant, i18n.language);
}
