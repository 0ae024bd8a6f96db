import { StyleSheet, View } from 'react-native';
import { SPACING_SCALE } from '../../constants/layout';
import { AppText } from '../common/AppText';
import { FocusedHeading } from '../common/FocusedHeading';

interface StepHeadingProps {
  title: string;
  subtitle: string;
  isCentered?: boolean;
}

export function StepHeading({ title, subtitle, isCentered }: StepHeadingProps) {
  return (
    <View style={styles.heading}>
      <FocusedHeading title={title} isCentered={isCentered} />
      <AppText color="textSecondary" isCentered={isCentered}>
        {subtitle}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: 6, marginVertical: SPACING_SCALE.sm } });
