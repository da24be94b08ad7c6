import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useObservable, useServices } from '../appContext';
import { spacing } from '../theme';
import { Callout } from './Callout';
import { TextLink } from './TextLink';

/** The child lock status and how to open the parent menu, shown before a trip starts. */
export function ChildLockReminder(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { childLock, system } = useServices();
  const isChildLockOn = useObservable(childLock);

  return (
    <>
      {isChildLockOn ? (
        <Callout
          icon="lock"
          tint="green"
          title={t('preview.lockOnTitle')}
          message={t('preview.lockOnMessage')}
        />
      ) : (
        <Callout
          icon="lock-open"
          tint="blue"
          title={t('preview.lockOffTitle')}
          message={t(`preview.lockOffMessage.${system.platform}`)}
        >
          <TextLink
            label={t('preview.lockHelp')}
            style={styles.link}
            onPress={() => navigation.navigate('ChildLockGuide')}
          />
        </Callout>
      )}
      <Callout
        icon="dots-three"
        tint="violet"
        title={t('journey.parentMenu')}
        message={t('preview.menuHint')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // The touch target is taller than its text, and may overlap the callout's padding.
  link: { marginVertical: -spacing.m },
});
