import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppScreen } from '../../components/shell/AppScreen';
import { ListCard } from '../../components/ui/Card';
import { RadioRow } from '../../components/ui/RadioRow';
import { Section } from '../../components/ui/Section';
import { LANGUAGE_NAMES } from '../../domain/locale';
import { useDeviceSetting } from '../../hooks/deviceSettings';
import { LANGUAGES } from '../../i18n';

const THEMES = [
  { name: 'system', icon: 'phone-portrait-outline' },
  { name: 'light', icon: 'sunny-outline' },
  { name: 'dark', icon: 'moon-outline' },
] as const;

export function AppearanceScreen(): ReactElement {
  const { t } = useTranslation();
  const [appearance, setAppearance] = useDeviceSetting('appearance');
  const [selectedLanguage, setLanguage] = useDeviceSetting('language');
  return (
    <AppScreen
      title={t('settings.appearance.title')}
      subtitle={t('common.forThisPhone')}
      isScrollable
    >
      <Section title={t('settings.appearance.theme')}>
        <ListCard>
          {THEMES.map(({ name, icon }) => (
            <RadioRow
              key={name}
              icon={icon}
              title={t(`settings.appearance.themes.${name}`)}
              isSelected={name === appearance}
              onPress={() => setAppearance(name)}
            />
          ))}
        </ListCard>
      </Section>
      <Section title={t('settings.appearance.language')}>
        <ListCard>
          <RadioRow
            title={t('settings.appearance.systemLanguage')}
            isSelected={selectedLanguage === 'system'}
            onPress={() => setLanguage('system')}
          />
          {LANGUAGES.map((language) => (
            <RadioRow
              key={language}
              title={LANGUAGE_NAMES[language]}
              isSelected={language === selectedLanguage}
              onPress={() => setLanguage(language)}
            />
          ))}
        </ListCard>
      </Section>
    </AppScreen>
  );
}
