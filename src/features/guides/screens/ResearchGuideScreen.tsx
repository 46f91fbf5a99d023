import { useTranslation } from 'react-i18next';
import {
  type Catalog,
  RESEARCH_CATEGORIES,
  type ResearchGuide,
  searchGuides,
} from '../../../../domain/src';
import type { ScreenProps } from '../../../navigation/types';
import { GuideListScreen } from '../components/GuideListScreen';
import { ResearchTaskRow } from '../components/ResearchTaskRow';

export function ResearchGuideScreen({ route }: ScreenProps<'ResearchGuide'>) {
  const { t } = useTranslation('guides');

  function buildGroups(guides: ResearchGuide[], query: string, catalog: Catalog) {
    const matches = searchGuides(guides, query, catalog);
    return RESEARCH_CATEGORIES.map(category => ({
      title: t(`research.categories.${category}`),
      rows: matches.filter(guide => guide.payload.category === category),
    }));
  }

  return (
    <GuideListScreen
      kind="research"
      initialQuery={route.params?.query}
      buildGroups={buildGroups}
      renderRow={guide => <ResearchTaskRow guide={guide} />}
    />
  );
}
