import ImageOff from 'lucide-react-native/icons/image-off';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';
import type { Creature, MegaKind } from '../../../../../domain/src';
import { ActionButtons, Button, Notice, Section } from '../../../../components/ui';
import { createStyles } from '../../../../theme';
import { useScreenshotSource } from '../../../sync';
import { useMegaScreenshot } from '../../hooks/useMegaScreenshot';
import { getMegaForm } from '../../utils/creatureChanges';

function Screenshot({ uri, label }: { uri: string; label: string }) {
  const { t } = useTranslation('collection');
  const styles = useStyles();
  const source = useScreenshotSource(uri);
  const [hasFailed, setHasFailed] = useState(false);
  if (!source || hasFailed) {
    return <Notice tone="neutral" icon={ImageOff} message={t('screenshot.unavailable')} />;
  }
  return (
    <Image
      accessible
      aria-label={label}
      source={source}
      resizeMode="contain"
      onError={() => setHasFailed(true)}
      style={styles.image}
    />
  );
}

interface MegaScreenshotSectionProps {
  creature: Creature;
  kind: MegaKind;
  formName: string;
}

export function MegaScreenshotSection({ creature, kind, formName }: MegaScreenshotSectionProps) {
  const { t } = useTranslation('collection');
  const { isPicking, pickScreenshot, removeScreenshot } = useMegaScreenshot(creature, kind);
  const uri = getMegaForm(creature, kind).screenshotUri;
  const pickButton = {
    variant: 'secondary',
    icon: ImagePlus,
    isLoading: isPicking,
    onPress: pickScreenshot,
  } as const;
  return (
    <Section title={t('screenshot.title')}>
      {uri === null ? (
        <Button {...pickButton} label={t('screenshot.add')} />
      ) : (
        <>
          <Screenshot key={uri} uri={uri} label={t('screenshot.label', { name: formName })} />
          <ActionButtons
            primary={{ ...pickButton, label: t('screenshot.replace') }}
            secondary={{
              variant: 'danger',
              label: t('screenshot.remove'),
              onPress: removeScreenshot,
            }}
          />
        </>
      )}
    </Section>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  image: { width: '100%', height: 420, borderRadius: radius.card, backgroundColor: colors.inset },
}));
