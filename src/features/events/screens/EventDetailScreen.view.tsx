import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Share from 'lucide-react-native/icons/share-2';
import Star from 'lucide-react-native/icons/star';
import Ticket from 'lucide-react-native/icons/ticket';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ResolvedEvent } from '../../../../domain/src';
import type { ContentState } from '../../../api';
import { StaleNotice, useRefreshControl } from '../../../components/content';
import {
  ActionButtons,
  Footnote,
  HeroScreen,
  HeroTitle,
  Icon,
  IconTile,
  ListRow,
  Row,
  RowGroup,
  Section,
  Text,
  useHeroArtworkSize,
} from '../../../components/ui';
import { isWebLink, useOpenLink } from '../../../hooks/useOpenLink';
import { useFormat } from '../../../i18n';
import { ReminderButton } from '../../reminders';
import { CountdownPill } from '../components/CountdownPill';
import { EventArtwork } from '../components/EventArtwork';
import { FeaturedCreatures } from '../components/FeaturedCreatures';
import { KeyTimes } from '../components/KeyTimes';
import { canAddToCalendar } from '../hooks/useAddToCalendar';
import { useEventTone } from '../hooks/useEventTone';

/** A longer name gets smaller type and artwork, so that it does not fill the screen. */
const MAX_LARGE_TITLE_LENGTH = 40;
const LONG_NAME_ARTWORK_SIZE = 72;

interface EventDetailViewProps {
  resolved: ResolvedEvent;
  content: ContentState;
  nowMs: number;
  isAddingToCalendar: boolean;
  onAddToCalendar(): void;
  onShare(): void;
}

export function EventDetailView({
  resolved,
  content,
  nowMs,
  isAddingToCalendar,
  onAddToCalendar,
  onShare,
}: EventDetailViewProps) {
  const { t } = useTranslation(['events', 'common']);
  const { localize } = useFormat();
  const artworkSize = useHeroArtworkSize();
  const openLink = useOpenLink();
  const { event } = resolved;
  const name = localize(event.name);
  const isLongName = name.length > MAX_LARGE_TITLE_LENGTH;
  const links = event.links.filter(isWebLink);
  const kindLabels = [t(`types.${event.type}`), ...(event.isSample ? [t('common:sample')] : [])];

  return (
    <HeroScreen
      title={name}
      gradient={useEventTone(event).gradient}
      artwork={
        <EventArtwork event={event} size={isLongName ? LONG_NAME_ARTWORK_SIZE : artworkSize} />
      }
      refreshControl={useRefreshControl(content.refresh)}
      renderHeaderActions={color => <ReminderButton resolved={resolved} color={color} />}
      pill={<CountdownPill resolved={resolved} nowMs={nowMs} />}
      heroContent={
        <>
          <HeroTitle variant={isLongName ? 'section' : 'title'}>{name}</HeroTitle>
          <Text variant="secondary" color="onHero">
            {kindLabels.join(' · ')}
          </Text>
        </>
      }
      actions={
        <ActionButtons
          secondary={{ label: t('common:share'), icon: Share, onPress: onShare }}
          primary={{
            label: t('calendar.add'),
            icon: CalendarPlus,
            isDisabled: !canAddToCalendar(resolved),
            isLoading: isAddingToCalendar,
            onPress: onAddToCalendar,
          }}
        />
      }
    >
      <StaleNotice content={content} />
      <KeyTimes resolved={resolved} nowMs={nowMs} />
      {event.featured.length > 0 && <FeaturedCreatures entries={event.featured} />}
      {event.bonuses.length > 0 && (
        <Section title={t('detail.bonuses')}>
          {event.bonuses.map((bonus, index) => (
            <Row key={index} gap="section">
              <Icon icon={Star} size={18} color="accent" />
              <Text style={styles.bonus}>{localize(bonus)}</Text>
            </Row>
          ))}
        </Section>
      )}
      <Section title={t('detail.details')}>
        <RowGroup>
          <ListRow
            leading={<IconTile icon={Ticket} />}
            title={t(event.ticketed ? 'detail.ticketNeeded' : 'detail.freeToPlay')}
            subtitle={event.ticketText && localize(event.ticketText)}
          />
          {links.map((url, index) => (
            <ListRow
              key={index}
              role="link"
              leading={<IconTile icon={ExternalLink} />}
              title={t('detail.announcement')}
              subtitle={url.split('/')[2]}
              onPress={() => openLink(url)}
            />
          ))}
        </RowGroup>
      </Section>
      <Footnote>{t(event.isSample ? 'sampleNote' : 'mayChange')}</Footnote>
    </HeroScreen>
  );
}

const styles = StyleSheet.create({ bonus: { flex: 1 } });
