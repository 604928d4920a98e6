import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Card, getFlagTone, Text } from '../../../components';
import { useAppTheme } from '../../../context/AppThemeContext';
import { formatShortDate } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { formatMeasurement } from '../../Results/resultText';
import {
  applyBoldMarkers,
  applyListMarkers,
  markFirstLineBold,
} from '../reviewText';
import { HoldReasons } from './HoldReasons';

function Part({ title, children }) {
  const { tw } = useAppTheme();
  return (
    <View style={tw`gap-1.5`}>
      <Text role="heading" variant="overline" color="muted">
        {title}
      </Text>
      {children}
    </View>
  );
}

function HighlightedText({ segments, variant = 'body', color = 'text' }) {
  const { tw } = useAppTheme();
  return (
    <Text selectable variant={variant} color={color}>
      {applyBoldMarkers(applyListMarkers(segments)).map(
        ({ text, isHighlighted, isBold }, index) => (
          <Text
            key={index}
            variant={variant}
            color={isHighlighted ? 'warning' : color}
            weight={isHighlighted || isBold ? 'bold' : undefined}
            style={isHighlighted && tw`rounded bg-warningTint`}
          >
            {text}
          </Text>
        ),
      )}
    </Text>
  );
}

function CitationBadge({ citation }) {
  const { t } = useTranslation('reviews');
  const { label, value, unit, flag, measuredOn, periodDays } = citation;
  return (
    <Badge
      tone={getFlagTone(flag)}
      label={joinDetails(
        `${label} ${formatMeasurement({ valueText: value, unit })}`,
        flag && t(`status.${flag}`),
        periodDays
          ? t('detail.days', { count: periodDays })
          : formatShortDate(measuredOn),
      )}
    />
  );
}

/** The question, and everything that approval would release. */
export function DraftCard({ review }) {
  const { t } = useTranslation('reviews');
  const { tw } = useAppTheme();
  const { earlierTurns, question, text, reasoning, citations, sections } =
    review.draft;
  const textTitle = t(
    review.section === 'urgent'
      ? `detail.text.${review.itemType}`
      : `detail.text.${review.section}`,
  );

  return (
    <Card style={tw`gap-4`}>
      {earlierTurns.length > 0 && (
        <Part title={t('detail.earlierTurns')}>
          {earlierTurns.map((turn, index) => (
            <HighlightedText
              key={index}
              segments={turn}
              variant="caption"
              color="muted"
            />
          ))}
        </Part>
      )}
      {question.length > 0 && (
        <Part title={t('detail.question')}>
          <HighlightedText segments={question} />
        </Part>
      )}
      <Part title={textTitle}>
        <HighlightedText
          segments={
            review.itemType === 'nextstep' ? markFirstLineBold(text) : text
          }
        />
      </Part>
      <HoldReasons reasons={review.holdReasons} />
      {sections.map(({ title, lines }) => (
        <Part key={title} title={title}>
          {lines.map((line, index) => (
            <Text key={index}>{line}</Text>
          ))}
        </Part>
      ))}
      {reasoning.length > 0 && (
        <Part title={t('detail.reasoning')}>
          <HighlightedText
            segments={reasoning}
            variant="caption"
            color="muted"
          />
        </Part>
      )}
      {citations.length > 0 && (
        <Part title={t('detail.citations')}>
          <View style={tw`flex-row flex-wrap gap-1.5`}>
            {citations.map((citation, index) => (
              <CitationBadge key={index} citation={citation} />
            ))}
          </View>
        </Part>
      )}
    </Card>
  );
}
