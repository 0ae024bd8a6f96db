import { useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../common/IconButton';
import { ScreenFrame } from '../common/ScreenFrame';
import { CravingBackground } from './CravingBackground';

/** A `ScreenFrame` on the dark background, with a close button that saves nothing. */
export function CravingFrame(props: Omit<ComponentProps<typeof ScreenFrame>, 'header'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <StatusBar style="light" />
      <CravingBackground />
      <ScreenFrame
        {...props}
        header={
          <IconButton
            icon="close"
            variant="translucent"
            accessibilityLabel={t('common.close')}
            onPress={() => navigation.goBack()}
            style={styles.closeButton}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({ closeButton: { alignSelf: 'flex-end' } });
