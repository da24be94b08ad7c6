import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Columns } from '../../components/Columns';
import { ListPanel } from '../../components/ListPanel';
import { ListRow } from '../../components/ListRow';
import { Panel } from '../../components/Panel';
import { ParentScreen } from '../../components/ParentScreen';
import { Section } from '../../components/Section';
import { StateMessage } from '../../components/StateMessage';
import { LicenseList } from './LicenseList';

const PRIVACY_FACTS = [
  { key: 'device', icon: 'device-mobile', tint: 'green' },
  { key: 'server', icon: 'shield-check', tint: 'blue' },
  { key: 'location', icon: 'map-pin', tint: 'red' },
] as const;

export function AboutScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'app']);

  const privacy = (
    <>
      <Panel>
        <StateMessage
          illustration="privacy"
          title={t('about.privacyTitle')}
          message={t('about.privacyMessage')}
        />
      </Panel>
      <ListPanel>
        {PRIVACY_FACTS.map(({ key, icon, tint }) => (
          <ListRow
            key={key}
            icon={icon}
            tint={tint}
            title={t(`about.facts.${key}.title`)}
            detail={t(`about.facts.${key}.message`)}
          />
        ))}
      </ListPanel>
    </>
  );

  const credits = (
    <>
      <Section title={t('about.mapTitle')}>
        <ListPanel>
          <ListRow
            icon="map-trifold"
            tint="yellow"
            title={t('app:common.mapCredit')}
            detail={t('about.mapLicense')}
          />
        </ListPanel>
      </Section>
      <Section title={t('about.licensesTitle')}>
        <LicenseList />
      </Section>
    </>
  );

  return (
    <ParentScreen title={t('about.title')} isFullWidth>
      <Columns first={privacy} second={credits} />
    </ParentScreen>
  );
}
