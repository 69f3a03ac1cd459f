import { useMemo, useState } from 'react';
import { Caption } from '../../components/basics/Caption';
import { Text } from '../../components/basics/Text';
import { PillButton } from '../../components/controls/PillButton';
import { SearchField } from '../../components/controls/SearchField';
import { Tappable } from '../../components/controls/Tappable';
import { TapShield } from '../../components/gestures/TapShield';
import { CardList, CardSlice } from '../../components/layout/CardList';
import { regionName } from '../../core/holidays/regions';
import { findRegions, statesOf } from '../../core/holidays/regionSearch';
import { useServices } from '../../hooks/useAppStore';
import { SPACE } from '../../theme/scales';
import { themedStyles } from '../../theme/useTheme';
import { ModalScreen } from '../shared/ModalScreen';

interface Props {
  onPick(code: string | undefined): void;
  onBack?(): void;
}

interface Choice {
  code?: string;
  name: string;
}

/** A country, and then its state where it has any. */
export function RegionPicker({ onPick, onBack }: Props) {
  const styles = useStyles();
  const { device } = useServices();
  const [search, setSearch] = useState('');
  const [country, setCountry] = useState<string>();
  const back = country ? () => setCountry(undefined) : onBack;

  const choices = useMemo((): Choice[] => {
    if (country) return [{ code: country, name: 'Nationwide holidays only' }, ...statesOf(country)];
    const found: Choice[] = findRegions(search, device.country()).map(({ code }) => ({
      code,
      name: regionName(code),
    }));
    if (!search.trim()) found.splice(1, 0, { name: 'None, or only my own' });
    return found;
  }, [country, device, search]);

  function choose({ code }: Choice) {
    if (code && !country && statesOf(code).length > 0) setCountry(code);
    else onPick(code);
  }

  return (
    <ModalScreen
      title="Region"
      actions={back && <PillButton label="Back" icon="arrow-back" onPress={back} />}
      header={
        country ? (
          <Text role="heading" variant="cardTitle">{`${regionName(country)}: which part?`}</Text>
        ) : (
          <SearchField
            label="Search countries and states"
            value={search}
            onChangeText={setSearch}
          />
        )
      }
      list={
        <>
          <CardList
            startsOver={country ?? search}
            data={choices}
            ListEmptyComponent={<Caption centered>No country or state has that name.</Caption>}
            renderItem={({ item, index }) => (
              <CardSlice first={index === 0} last={index === choices.length - 1}>
                <Tappable
                  onPress={() => choose(item)}
                  style={[styles.choice, index > 0 && styles.divided]}
                >
                  <Text>{item.name}</Text>
                </Tappable>
              </CardSlice>
            )}
          />
          <TapShield after={country} />
        </>
      }
    />
  );
}

const useStyles = themedStyles(({ colors }) => ({
  choice: { minHeight: 48, paddingVertical: SPACE.sm, justifyContent: 'center' },
  divided: { borderTopWidth: 1, borderTopColor: colors.well },
}));
