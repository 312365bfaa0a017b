import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { ListScreen } from '@/components/screen/ListScreen';
import { CardSegment } from '@/components/ui/AppCard';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { NoMatchesMessage } from '@/components/ui/EmptyMessage';
import { HighlightedText, SearchExcerpt } from '@/components/ui/HighlightedText';
import { ListRow } from '@/components/ui/ListRow';
import { SearchBox } from '@/components/ui/SearchBox';
import { useIsLayoutStacked } from '@/components/ui/TextScaleProvider';
import { GLOSSARY_TOPIC_METADATA } from '@/lib/constants/glossary-metadata';
import { GLOSSARY_TERMS, searchGlossary } from '@/lib/domain/glossary';
import { splitSearchTerms } from '@/lib/domain/search-text';
import { joinDetails } from '@/lib/utils/format-text';
import { GLOSSARY_TOPICS, type GlossaryTerm, type GlossaryTopic } from '@/types/glossary';

export function GlossaryListScreen(): ReactElement {
  const [searchQuery, setSearchQuery] = useState('');
  const [topicFilter, setTopicFilter] = useState<GlossaryTopic | null>(null);
  const searchTerms = splitSearchTerms(searchQuery);
  const searchMatches = searchGlossary(searchTerms);
  const filterByTopic = (topic: GlossaryTopic | null): GlossaryTerm[] =>
    searchMatches.filter((entry) => topic === null || entry.topic === topic);
  const entries = filterByTopic(topicFilter);
  // With large text the other topics are inside a picker, so this label names what it selects.
  const unfilteredLabel = useIsLayoutStacked() ? 'All topics' : 'All';
  const topicOptions = [null, ...GLOSSARY_TOPICS].map((topic) => ({
    value: topic,
    label: topic === null ? unfilteredLabel : GLOSSARY_TOPIC_METADATA[topic].label,
    count: filterByTopic(topic).length,
  }));

  function clearFilters(): void {
    setSearchQuery('');
    setTopicFilter(null);
  }

  return (
    <ListScreen
      title="Glossary"
      subtitle={`${GLOSSARY_TERMS.length} terms in plain words`}
      isTabRoot
      header={
        <>
          <SearchBox label="Search terms" value={searchQuery} onChangeText={setSearchQuery} />
          <ChipGroup label="Topic" options={topicOptions} value={topicFilter} onChange={setTopicFilter} />
        </>
      }
      data={entries}
      keyExtractor={({ id }) => id}
      emptyContent={<NoMatchesMessage onClearFilters={clearFilters} />}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === entries.length - 1}>
          <GlossaryRow entry={item} searchTerms={searchTerms} />
        </CardSegment>
      )}
    />
  );
}

function GlossaryRow({ entry, searchTerms }: { entry: GlossaryTerm; searchTerms: string[] }): ReactElement {
  const { icon, tone } = GLOSSARY_TOPIC_METADATA[entry.topic];
  return (
    <ListRow
      accessibilityLabel={joinDetails(entry.term, entry.reading)}
      onPress={() => router.navigate(`/glossary/${entry.id}`)}
      icon={icon}
      tone={tone}
      title={<HighlightedText text={entry.term} searchTerms={searchTerms} />}
      subtitle={<HighlightedText text={entry.reading} searchTerms={searchTerms} />}
      endIcon="chevron-right"
    >
      <SearchExcerpt text={entry.definition} searchTerms={searchTerms} />
    </ListRow>
  );
}
