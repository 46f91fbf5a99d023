import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type Catalog, type PromoGuide, searchGuides } from '../../../../domain/src';
import { spacing } from '../../../theme';
import { GuideListScreen } from '../components/GuideListScreen';
import { PromoCodeBox } from '../components/PromoCodeBox';

function renderRow(guide: PromoGuide) {
  return (
    <View style={styles.row}>
      <PromoCodeBox guide={guide} />
    </View>
  );
}

export function PromoGuideScreen() {
  const { t } = useTranslation('guides');
  const buildGroups = (guides: PromoGuide[], query: string, catalog: Catalog) => [
    { title: t('promo.active'), rows: searchGuides(guides, query, catalog) },
  ];
  return <GuideListScreen kind="promo" buildGroups={buildGroups} renderRow={renderRow} />;
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.m } });
