import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { ListPanel } from '../../components/ListPanel';
import { ListRow, type ListRowProps } from '../../components/ListRow';
import { colors, spacing } from '../../theme';
import licenses from './licenses.json';

export function LicenseList(): ReactElement {
  const { t } = useTranslation('settings');
  const [isListExpanded, setIsListExpanded] = useState(false);

  return (
    <ListPanel>
      <ExpanderRow
        tint="violet"
        title={t('about.licensesRow')}
        isExpanded={isListExpanded}
        onChange={setIsListExpanded}
      />
      {isListExpanded && licenses.map((license) => <LicenseRow key={license.name} {...license} />)}
    </ListPanel>
  );
}

function LicenseRow({ name, text }: (typeof licenses)[number]): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <ExpanderRow tint="blue" title={name} isExpanded={isExpanded} onChange={setIsExpanded} />
      {isExpanded && (
        <AppText variant="small" color={colors.textSecondary} style={styles.text}>
          {text}
        </AppText>
      )}
    </>
  );
}

interface ExpanderRowProps extends Pick<ListRowProps, 'tint' | 'title'> {
  isExpanded: boolean;
  onChange: (isExpanded: boolean) => void;
}

function ExpanderRow({ isExpanded, onChange, ...rowProps }: ExpanderRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      icon="scroll"
      aria-expanded={isExpanded}
      accessory={
        <Icon
          name={isExpanded ? 'caret-up' : 'caret-down'}
          size={18}
          color={colors.textSecondary}
        />
      }
      onPress={() => onChange(!isExpanded)}
    />
  );
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: spacing.l, paddingBottom: spacing.l },
});
