import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, Divider } from '../../../components/ui';

interface ExpandableCardProps<Item> {
  items: Item[];
  collapsedCount: number;
  renderItems(items: Item[]): ReactNode;
}

export function ExpandableCard<Item>({
  items,
  collapsedCount,
  renderItems,
}: ExpandableCardProps<Item>) {
  const { t } = useTranslation('assistant');
  const [isExpanded, setIsExpanded] = useState(false);
  // The button is as tall as one more row.
  const canExpand = items.length > collapsedCount + 1;
  return (
    <Card style={styles.card}>
      {renderItems(canExpand && !isExpanded ? items.slice(0, collapsedCount) : items)}
      {canExpand && (
        <>
          <Divider />
          <Button
            isCompact
            variant="text"
            label={isExpanded ? t('showLess') : t('showAll', { total: items.length })}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingVertical: 0 } });
