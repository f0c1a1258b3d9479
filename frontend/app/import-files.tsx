import { countOf } from '@hyrox/domain/text/words';
import { type ReactElement } from 'react';
import { OfferCard } from '@/components/files/OfferCard';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { ListScreen } from '@/components/ui/ListScreen';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useImportFiles } from '@/hooks/files/useImportFiles';

const CARDS_IN_VIEW = 4;

export default function ImportFiles(): ReactElement {
  const {
    offers,
    refused,
    heldCount,
    saveCount,
    progress,
    isSaving,
    pick,
    choose,
    save,
    ...shown
  } = useImportFiles();
  const hasOffers = offers.length > 0;
  const top = (
    <View className="gap-3">
      <Header back label="Watch files" title="Import" />
      {progress && (
        <Card>
          <Text variant="small">Reading {progress.name}</Text>
          <ProgressBar label="Reading files" share={progress.share} />
        </Card>
      )}
      {refused.map(({ fileName, refusal }, index) => (
        <Notice key={index} warning message={`${fileName}: ${refusal}`} />
      ))}
      {heldCount > 0 && (
        <Notice
          message={`${countOf(heldCount, 'workout')} ${heldCount === 1 ? 'is' : 'are'} in your history already.`}
        />
      )}
      {!hasOffers && !progress && (
        <EmptyState
          icon="watch"
          title="Bring in your runs"
          message="Export them from your watch’s app or website as FIT, TCX or GPX, zipped or not. They are read on this device, and positions are never kept or sent."
        />
      )}
    </View>
  );
  const dock = hasOffers ? (
    <Button
      label={`Save ${countOf(saveCount, 'workout')}`}
      busy={isSaving}
      disabled={saveCount === 0 || !!progress}
      onPress={save}
    />
  ) : (
    <Button label="Choose files" icon="folder-open" busy={!!progress} onPress={pick} />
  );
  return (
    <ListScreen
      {...{ top, dock }}
      data={offers}
      keyExtractor={({ id }) => id}
      initialNumToRender={CARDS_IN_VIEW}
      renderItem={({ item }) => (
        <OfferCard {...shown} offer={item} onChoose={(choice) => choose(item.id, choice)} />
      )}
      ListFooterComponent={
        hasOffers ? (
          <Button variant="secondary" label="Choose more files" busy={!!progress} onPress={pick} />
        ) : null
      }
    />
  );
}
