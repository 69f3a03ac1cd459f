import { useNavigation } from '@react-navigation/native';
import { Caption } from '../../components/basics/Caption';
import { Card } from '../../components/layout/Card';
import { LinkRow } from '../../components/layout/Row';
import { MAX_ALLOWANCES } from '../../constants/limits';
import { STATUS_INFO } from '../../constants/statuses';
import { ALLOWANCE_STARTERS } from '../../core/allowances';
import { useDaySource } from '../../hooks/useDaySource';
import { AllowancesCard } from '../shared/AllowancesCard';
import { ModalScreen } from '../shared/ModalScreen';

export function AllowancesScreen() {
  const navigation = useNavigation();
  const source = useDaySource();
  const index = source.settings.allowances?.length ?? 0;
  return (
    <ModalScreen title="Allowances">
      <AllowancesCard source={source} date={source.today} title="This year" />
      <Card washed title="Add an allowance">
        <Caption>
          {index < MAX_ALLOWANCES
            ? 'Days that you have each year. Start from one of these, and change anything in it.'
            : `You can have ${MAX_ALLOWANCES}. Remove one to add another.`}
        </Caption>
        {ALLOWANCE_STARTERS.flatMap((allowance) =>
          allowance.statuses.map((status) => (
            <LinkRow
              key={status}
              icon={STATUS_INFO[status].icon}
              hue={status}
              title={allowance.name}
              caption={`${allowance.days} days a year`}
              disabled={index >= MAX_ALLOWANCES}
              onPress={() => navigation.navigate('Allowance', { allowance, index })}
            />
          )),
        )}
      </Card>
    </ModalScreen>
  );
}
