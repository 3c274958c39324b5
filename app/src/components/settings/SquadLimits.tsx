import { Row } from '@/components/Layout';
import { GroupRow, RowGroup } from '@/components/RowGroup';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { roleLabel } from '@/format/cricket';
import { space } from '@/theme/tokens';
import type { Role } from '@fcl/core/protocol/cricket';
import { ROLE_NOUNS, ROLES, type SquadRules } from '@fcl/core/protocol/rules/squadRules';
import type { Tally } from '@fcl/core/rosters/squadRules/tally';
import { StyleSheet } from 'react-native';
import { LIMIT_BOX_WIDTH, LimitBox } from './LimitBox';

interface Props {
  rules: SquadRules;
  pool: Tally;
  starters: number;
  onChange: (rules: SquadRules) => void;
}

const Headings = ({ labels }: { labels: string[] }) => (
  <Row aria-hidden style={styles.headings}>
    {labels.map((label) => (
      <Text key={label} variant="caption" center style={styles.heading}>
        {label}
      </Text>
    ))}
  </Row>
);

export function SquadLimits({ rules, pool, starters, onChange }: Props) {
  function roleRow(role: Role) {
    const { least, most } = rules.roles[role];
    const plural = `${ROLE_NOUNS[role]}s`;
    const set = (limit: SquadRules['roles'][Role]) =>
      onChange({ ...rules, roles: { ...rules.roles, [role]: limit } });
    return (
      <GroupRow
        key={role}
        title={`${roleLabel(role)}s`}
        detail={`${pool.roles[role]} in the pool`}
        trailing={
          <Row>
            <LimitBox
              label={`Least ${plural}`}
              blank={0}
              value={least}
              onChange={(to) => set({ least: to ?? 0, most })}
            />
            <LimitBox label={`Most ${plural}`} value={most} onChange={(to) => set({ least, most: to })} />
          </Row>
        }
      />
    );
  }

  const mostRow = (name: Exclude<keyof SquadRules, 'roles'>, title: string, detail: string) => (
    <GroupRow
      title={title}
      detail={detail}
      trailing={
        <LimitBox
          label={`Most ${title.toLowerCase()}`}
          value={rules[name]}
          onChange={(most) => onChange({ ...rules, [name]: most })}
        />
      }
    />
  );

  return (
    <>
      <Section title="Roles" trailing={<Headings labels={['Least', 'Most']} />}>
        <RowGroup>{ROLES.map(roleRow)}</RowGroup>
      </Section>
      <Section title="Where from" trailing={<Headings labels={['Most']} />}>
        <RowGroup>
          {mostRow('mostOverseas', 'From overseas', `${pool.overseas} in the pool`)}
          {mostRow('mostOverseasStarters', 'Overseas starters', `Of ${starters} starters`)}
          {mostRow('mostFromFranchise', 'From one franchise', `${pool.franchises.size} franchises`)}
        </RowGroup>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  headings: { paddingRight: space.md },
  heading: { width: LIMIT_BOX_WIDTH },
});
