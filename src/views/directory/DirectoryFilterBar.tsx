import Globe from 'lucide-react-native/icons/globe';
import MapPin from 'lucide-react-native/icons/map-pin';
import Wrench from 'lucide-react-native/icons/wrench';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { LucideIcon } from 'lucide-react-native';
import type { Schemas } from '../../api/types';
import { Chip, type Option, Row, SearchField, SelectSheet } from '../../components';
import type { DirectoryFilters } from '../../hooks/directory/useDirectory';
import { getSkillOptions } from '../../utils/directory/skills';

interface SelectChipProps<Value extends string> {
  label: string;
  icon: LucideIcon;
  /** The label of the option that removes the filter. */
  anyLabel: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

function SelectChip<Value extends string>({
  label,
  icon,
  anyLabel,
  options,
  value,
  onChange,
}: SelectChipProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <Chip
        icon={icon}
        label={selectedOption?.label ?? label}
        isSelected={value !== undefined}
        onPress={() => setIsOpen(true)}
      />
      <SelectSheet<Value | ''>
        label={label}
        options={[{ value: '', label: anyLabel }, ...options]}
        value={value ?? ''}
        onChange={(selection) => onChange(selection || undefined)}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

interface DirectoryFilterBarProps {
  filters: DirectoryFilters;
  countries: readonly Schemas['Country'][];
  onChange: (filters: DirectoryFilters) => void;
}

export function DirectoryFilterBar({
  filters,
  countries,
  onChange,
}: DirectoryFilterBarProps): ReactElement {
  const { t } = useTranslation();
  const [hasRegionField, setHasRegionField] = useState(false);

  function toggleRegionField(): void {
    setHasRegionField(!hasRegionField);
    onChange({ ...filters, region: '' });
  }

  return (
    <>
      <SearchField
        label={t('directory.search.name')}
        value={filters.query}
        onChange={(query) => onChange({ ...filters, query })}
      />
      <Row isWrapping style={styles.chips}>
        <SelectChip
          label={t('directory.search.skill')}
          icon={Wrench}
          anyLabel={t('directory.search.allSkills')}
          options={getSkillOptions(t)}
          value={filters.skill}
          onChange={(skill) => onChange({ ...filters, skill })}
        />
        <SelectChip
          label={t('directory.search.country')}
          icon={Globe}
          anyLabel={t('directory.search.allCountries')}
          options={countries.map(({ code, name }) => ({ value: code, label: name }))}
          value={filters.country}
          onChange={(country) => onChange({ ...filters, country })}
        />
        <Chip
          role="checkbox"
          icon={MapPin}
          label={t('directory.search.region')}
          isSelected={hasRegionField}
          onPress={toggleRegionField}
        />
      </Row>
      {hasRegionField && (
        <SearchField
          label={t('directory.search.regionName')}
          value={filters.region}
          onChange={(region) => onChange({ ...filters, region })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ chips: { rowGap: 0 } });
