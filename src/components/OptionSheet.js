import { foldText } from '@metwell/core/text/foldText';
import sortBy from 'lodash/sortBy';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, useWindowDimensions, View } from 'react-native';

import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';
import { Text } from './Text';

const MAX_UNSEARCHED_OPTION_COUNT = 25;

export function OptionRow({ option, isSelected, ...rowProps }) {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      icon={option.icon}
      leading={option.leading}
      title={option.label}
      subtitle={option.description}
      trailing={isSelected && <Icon name="check" color="accent" />}
      {...rowProps}
    />
  );
}

/** The option with `selectedValue` is listed first, so that it is in view. */
function SearchableOptions({ options, selectedValue, renderOption }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const foldedLabels = useMemo(() => options.map(({ label }) => foldText(label)), [options]);
  const foldedQuery = foldText(query.trim());
  const matches = options.filter((option, index) => foldedLabels[index].includes(foldedQuery));

  return (
    <>
      <SearchField value={query} onChangeText={setQuery} placeholder={t('actions.search')} />
      <FlatList
        data={sortBy(matches, ({ value }) => value !== selectedValue)}
        keyExtractor={({ value }) => String(value)}
        renderItem={({ item }) => renderOption(item)}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <Text color="textSecondary" align="center">
            {t('states.noMatches')}
          </Text>
        }
      />
    </>
  );
}

/** Picks one of `{ value, label, description?, icon?, leading? }` and closes. A long list gets a search field. */
export function OptionSheet({ options, value, onSelect, onClose, ...sheetProps }) {
  const isSearchable = options.length > MAX_UNSEARCHED_OPTION_COUNT;
  const scrollRef = useRef(null);
  const windowHeight = useWindowDimensions().height;

  function handleSelect(option) {
    onClose();
    onSelect(option.value);
  }

  function scrollToRow({ nativeEvent: { layout } }) {
    const y = Math.max(0, layout.y + layout.height - windowHeight / 2);
    scrollRef.current?.scrollTo({ y, animated: false });
  }

  const renderOption = (option) => (
    <OptionRow
      key={String(option.value)}
      option={option}
      isSelected={option.value === value}
      onLayout={option.value === value ? scrollToRow : undefined}
      onPress={() => handleSelect(option)}
    />
  );

  return (
    <Sheet isScrollable={!isSearchable} scrollRef={scrollRef} onClose={onClose} {...sheetProps}>
      {isSearchable ? (
        <SearchableOptions options={options} selectedValue={value} renderOption={renderOption} />
      ) : (
        <View role="radiogroup">{options.map(renderOption)}</View>
      )}
    </Sheet>
  );
}
