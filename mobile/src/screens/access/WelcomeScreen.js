import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../components/Button';
import { Headline } from '../../components/Headline';
import { HeroCard } from '../../components/HeroCard';
import { Column, Row } from '../../components/layout';
import { Logo } from '../../components/Logo';
import { Text } from '../../components/Text';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';

const LEAF_PROPS = { color: '$onHero', position: 'absolute' };

// Anchored at the bottom, so that no leaf slides behind the name on a short screen.
function LeafDecoration({ isCompact }) {
  return (
    <>
      <Logo
        {...LEAF_PROPS}
        size={isCompact ? 250 : 400}
        strokeWidth={0.55}
        opacity={0.22}
        bottom={-14}
        right={isCompact ? -80 : -112}
        rotate="26deg"
      />
      {!isCompact && (
        <Logo
          {...LEAF_PROPS}
          size={150}
          strokeWidth={1}
          opacity={0.15}
          bottom={165}
          left={-18}
          rotate="-28deg"
        />
      )}
    </>
  );
}

export function WelcomeScreen({ navigation }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isCompact = useIsCompactLayout();

  return (
    <ScrollView bounces={false} contentContainerStyle={styles.content}>
      {isFocused && <StatusBar style="light" />}
      <HeroCard
        decoration={<LeafDecoration isCompact={isCompact} />}
        flexGrow={5}
        justifyContent="flex-end"
        padding="$xl"
        paddingTop={insets.top + 48}
        borderRadius={0}
        borderBottomLeftRadius={36}
        borderBottomRightRadius={36}
      >
        <Row gap="$md">
          <Logo size={54} color="$onHero" />
          <Text
            variant="display"
            fontSize={52}
            lineHeight={62}
            color="$onHero"
            allowFontScaling={false}
          >
            {t('auth.appName')}
          </Text>
        </Row>
      </HeroCard>
      <Column
        flexGrow={1}
        justifyContent="space-between"
        gap="$xl"
        paddingHorizontal="$screen"
        paddingTop={isCompact ? '$screen' : 32}
        paddingBottom={insets.bottom + 4}
      >
        <Headline
          variant={isCompact ? 'title' : 'display'}
          title={t('auth.welcome.title')}
          accent={t('auth.welcome.titleAccent')}
          subtitle={t('auth.welcome.subtitle')}
        />
        <Column gap="$sm">
          <Button
            label={t('auth.welcome.register')}
            onPress={() => navigation.navigate('Register')}
          />
          <Button
            variant="outline"
            label={t('auth.welcome.activate')}
            onPress={() => navigation.navigate('Activate')}
          />
          <Row justifyContent="space-around" flexWrap="wrap" columnGap="$screen">
            <Button
              variant="link"
              label={t('auth.welcome.signIn')}
              onPress={() => navigation.navigate('SignIn')}
            />
            <Button
              variant="link"
              label={t('help.faq.link')}
              onPress={() => navigation.navigate('Faq')}
            />
            <Button
              variant="link"
              label={t('profile.legal.title')}
              onPress={() => navigation.navigate('Legal')}
            />
          </Row>
        </Column>
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
