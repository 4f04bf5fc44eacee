import {useEffect, useState} from 'react';
import {Animated, ScrollView, StyleSheet, View} from 'react-native';

import {AppointmentSummary} from '../../components/appointment/AppointmentSummary';
import {Icon} from '../../components/Icon';
import {ScreenFooter} from '../../components/ScreenFooter';
import {Text} from '../../components/Text';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useReducedMotion} from '../../hooks/useReducedMotion';
import {GUTTER, RADIUS, SPACING, useColors} from '../../theme';

function OutcomeIcon({icon, color}) {
  const backgroundColor = useColors()[color];
  const isReducedMotion = useReducedMotion();
  const [scale] = useState(() => new Animated.Value(isReducedMotion ? 1 : 0.5));

  useEffect(() => {
    const animation = Animated.spring(scale, {
      toValue: 1,
      friction: 5,
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [scale]);

  return (
    <Animated.View style={[styles.icon, {transform: [{scale}]}]}>
      <View style={[StyleSheet.absoluteFill, styles.ring, {backgroundColor}]} />
      <View style={[styles.disc, {backgroundColor}]}>
        <Icon
          name={icon}
          size={36}
          color={color === 'action' ? 'actionText' : 'background'}
        />
      </View>
    </Animated.View>
  );
}

/** A headline above the appointment's card. `children` follow the card. */
export function OutcomeLayout({
  appointment,
  icon,
  color,
  title,
  message,
  footer,
  children,
}) {
  useAnnouncement(title);

  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        <OutcomeIcon icon={icon} color={color} />
        <View style={styles.headline}>
          <Text role="heading" variant="display" align="center">
            {title}
          </Text>
          <Text color="textMuted" align="center">
            {message}
          </Text>
        </View>
        <AppointmentSummary appointment={appointment} />
        {children}
      </ScrollView>
      <ScreenFooter>{footer}</ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  content: {gap: SPACING.md, padding: GUTTER, paddingTop: SPACING.xs},
  icon: {alignSelf: 'center', padding: SPACING.md},
  ring: {borderRadius: RADIUS.full, opacity: 0.14},
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 72,
    height: 72,
    borderRadius: RADIUS.full,
  },
  headline: {gap: SPACING.xs, marginBottom: SPACING.sm},
});
