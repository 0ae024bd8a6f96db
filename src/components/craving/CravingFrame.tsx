import { useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../common/IconButton';
import { ScreenFrame } from '../common/ScreenFrame';
import { TextLink } from '../common/TextLink';
import { CravingBackground } from './CravingBackground';

interface CravingFrameProps extends Omit<ComponentProps<typeof ScreenFrame>, 'header'> {
  /** Shows Skip in the header, where no later stage has a control that a double tap could hit. */
  onSkip?: () => void;
}

/** A `ScreenFrame` on the dark background, with a close button that saves nothing. */
export function CravingFrame({ onSkip, ...frameProps }: CravingFrameProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <StatusBar style="light" />
      <CravingBackground />
      <ScreenFrame
        {...frameProps}
        header={
          <View style={styles.header}>
            {onSkip && <TextLink label={t('common.skip')} color="onAccent" onPress={onSkip} />}
            <IconButton
              icon="close"
              variant="translucent"
              accessibilityLabel={t('common.close')}
              onPress={() => navigation.goBack()}
              style={styles.closeButton}
            />
          </View>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row' },
  closeButton: { marginLeft: 'auto' },
});
