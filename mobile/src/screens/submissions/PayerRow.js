import { useTranslation } from 'react-i18next';

import { PayerSwatch } from '../../components/invoices/payers';
import { Column, Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useFormatters } from '../../hooks/useFormatters';

/** `links` are `{ text, label?, onPress }`. Their 44 dp targets overlap the text around them. */
function LinkRow({ links }) {
  if (links.length === 0) return null;
  return (
    <Row flexWrap="wrap" columnGap="$screen" marginVertical={-10}>
      {links.map(({ text, ...props }) => (
        <Touchable key={text} style={{ flexShrink: 1 }} {...props}>
          <Text variant="captionStrong" color="$brand" minWidth="$target" paddingVertical="$md">
            {text}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

/** One payer of "Who pays what". `cents` is null if there is no figure to show. */
export function PayerRow({
  payer,
  title,
  cents,
  isExpected = false,
  status,
  isWarning = false,
  notes = [],
  links = [],
  children,
}) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  return (
    <Column gap="$xs" paddingVertical="$md">
      <Column accessible>
        <Row justifyContent="space-between" flexWrap="wrap" columnGap="$md">
          <Row gap="$sm" flexShrink={1}>
            <PayerSwatch payer={payer} />
            <Text variant="bodyStrong" flexShrink={1}>
              {title}
            </Text>
          </Row>
          {cents !== null && (
            <Text variant="figure" marginLeft="auto">
              {formatMoney(cents)}
            </Text>
          )}
        </Row>
        <Row alignItems="flex-start" justifyContent="flex-end" gap="$md">
          {status ? (
            <Text
              variant={isWarning ? 'captionStrong' : 'caption'}
              color={isWarning ? '$warning' : '$textMuted'}
              flex={1}
            >
              {status}
            </Text>
          ) : null}
          {cents !== null && isExpected && <Text variant="caption">{t('costs.expected')}</Text>}
        </Row>
      </Column>
      {notes.filter(Boolean).map((note, index) => (
        <Text key={index} variant="caption">
          {note}
        </Text>
      ))}
      <LinkRow links={links.filter(Boolean)} />
      {children}
    </Column>
  );
}
