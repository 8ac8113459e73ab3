import Constants from 'expo-constants';
import { router } from 'expo-router';
import Calculator from 'lucide-react-native/icons/calculator';
import Languages from 'lucide-react-native/icons/languages';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Scissors from 'lucide-react-native/icons/scissors';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguage, useSetLanguage } from '../../hooks/useLanguage';
import { useSyncNow } from '../../hooks/useSyncStatus';
import { useWorkshop } from '../../hooks/useWorkshop';
import { LANGUAGES } from '../../services/i18n/i18n';
import { formatMoney, formatPlainDecimal } from '../../utils';
import { useSyncSummary } from '../sync/useSyncSummary';
import { ListRow, OptionSheet, RowGroup, Screen, Section, Text } from '../ui';
import { AccountSection } from './AccountSection';
import { WorkshopCard } from './WorkshopCard';

function WorkshopSection(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const workshop = useWorkshop();
  const rows = [
    {
      route: '/settings/cutting',
      icon: Scissors,
      title: t('settings.cutting.title'),
      subtitle: t('settings.cutting.summary', {
        kerfMm: workshop.kerfMm,
        endTrimMm: workshop.endTrimMm,
      }),
    },
    {
      route: '/settings/pricing',
      icon: Calculator,
      title: t('settings.pricing.title'),
      subtitle: t('settings.pricing.summary', {
        marginPct: formatPlainDecimal(workshop.defaultMarginPct, language),
        labour: formatMoney(workshop.labourPerM2, language),
        vatPct: formatPlainDecimal(workshop.vatPct, language),
      }),
    },
    {
      route: '/settings/quote',
      icon: ReceiptText,
      title: t('settings.quote.title'),
      subtitle: t('settings.quote.summary', { count: workshop.quoteValidityDays }),
    },
    {
      route: '/settings/team',
      icon: Users,
      title: t('account.team.title'),
      subtitle: t('account.team.summary'),
    },
  ];
  return (
    <Section title={t('settings.sections.workshop')}>
      <RowGroup>
        {rows.map(({ route, ...row }) => (
          <ListRow key={route} {...row} hasChevron onPress={() => router.navigate(route)} />
        ))}
      </RowGroup>
    </Section>
  );
}

function AppSection(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const setLanguage = useSetLanguage();
  const syncSummary = useSyncSummary();
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);
  return (
    <Section title={t('settings.sections.app')}>
      <RowGroup>
        <ListRow
          icon={RefreshCw}
          title={t('sync.title')}
          subtitle={syncSummary.label}
          hasChevron
          onPress={() => router.navigate('/sync')}
        />
        <ListRow
          icon={Languages}
          title={t('settings.language')}
          subtitle={t(`settings.languages.${language}`)}
          hasChevron
          onPress={() => setIsChoosingLanguage(true)}
        />
      </RowGroup>
      {isChoosingLanguage && (
        <OptionSheet
          label={t('settings.language')}
          options={LANGUAGES.map((value) => ({ value, label: t(`settings.languages.${value}`) }))}
          value={language}
          onChange={setLanguage}
          onClose={() => setIsChoosingLanguage(false)}
        />
      )}
    </Section>
  );
}

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const syncNow = useSyncNow();
  return (
    <Screen title={t('projects.tabs.settings')} isTab onRefresh={syncNow}>
      <WorkshopCard />
      <WorkshopSection />
      <AppSection />
      <AccountSection />
      <Text variant="caption" color="textMuted" align="center">
        {t('settings.version', { version: Constants.expoConfig?.version })}
      </Text>
    </Screen>
  );
}
