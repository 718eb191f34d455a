import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { filterBySearch } from '../../utils/search';
import { joinDetails } from '../../utils/text';
import { RadioGroup, RadioRow } from '../ChoiceRows';
import { PagedList } from '../PagedList';
import { SearchField } from '../SearchField';
import { EmptyState } from '../States';
import type { ChoiceProps, OptionValue } from '../types';
import { Sheet } from './Sheet';

const MAX_OPTION_COUNT_WITHOUT_SEARCH = 8;

function SearchableOptions<Value extends OptionValue>({
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  return (
    <PagedList
      items={filterBySearch(options, query, (option) =>
        joinDetails([option.label, option.description]),
      )}
      getKey={(option) => String(option.value)}
      renderItem={(option) => (
        <RadioRow
          label={option.label}
          description={option.description}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      )}
      header={<SearchField label={t('common.actions.search')} value={query} onChange={setQuery} />}
      empty={
        <EmptyState
          icon={SearchX}
          title={t('common.states.noResultsTitle')}
          message={t('common.states.noResultsMessage')}
        />
      }
    />
  );
}

interface SelectSheetProps<Value extends OptionValue> extends ChoiceProps<Value> {
  isVisible: boolean;
  onClose: () => void;
}

/** A single choice that closes on selection. A long list gets a search field. */
export function SelectSheet<Value extends OptionValue>({
  isVisible,
  onClose,
  onChange,
  ...choiceProps
}: SelectSheetProps<Value>): ReactElement {
  const isSearchable = choiceProps.options.length > MAX_OPTION_COUNT_WITHOUT_SEARCH;
  const Options = isSearchable ? SearchableOptions : RadioGroup;

  function selectValue(value: Value): void {
    onChange(value);
    onClose();
  }

  return (
    <Sheet
      title={choiceProps.label}
      isVisible={isVisible}
      isScrollable={!isSearchable}
      onClose={onClose}
    >
      <Options {...choiceProps} onChange={selectValue} />
    </Sheet>
  );
}
