import { Fragment, useState, type ReactElement } from 'react';
import { Card, Section } from '@/components/ui/Card';
import { Divider } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { chooseColumn, type Layout, OWN_ROLES, sampleOf } from '@/lib/statement/layout/layout';
import { type Role, ROLES } from '@/lib/statement/vocabulary/columns';
import { ChoiceSheet } from './ChoiceSheet';
import { t } from './strings';
import { tRole } from './termStrings';
import type { Import } from './useImport';
import { listed, shortened } from './wording';

const EXAMPLES = 3;
const MAX_COLUMNS = 150;

const headingOf = ({ table }: Layout, column: number): string =>
  shortened(table.headings[column]!.trim()) || t('unnamedColumn', { number: column + 1 });

const examplesOf = ({ table }: Layout, column: number): string =>
  listed([...new Set(sampleOf(table, column))].slice(0, EXAMPLES)) || t('emptyColumn');

function roleOf({ roles, columns }: Layout, column: number): string {
  const role = roles[column];
  if (!role) return t('notRead');
  return role === 'date' && columns.date![0] !== column ? t('spareDate') : tRole(role);
}

export function ColumnsSheet({ state, onClose }: { state: Import; onClose: () => void }): ReactElement {
  const { statement, corrections, correct } = state;
  const [open, setOpen] = useState<{ layout: Layout; column: number }>();

  function choose(role: Role | null): void {
    const { layout, column } = open!;
    const { key } = layout.table;
    const chosen = chooseColumn(corrections.columns[key] ?? {}, column, role);
    correct({ ...corrections, columns: { ...corrections.columns, [key]: chosen } });
  }

  return (
    <>
      <Sheet tall title={t('columns')} onClose={onClose}>
        {statement?.layouts.map((layout) => (
          <Section key={layout.table.key} title={layout.title || t('readAs')}>
            <Card flush>
              {layout.roles.slice(0, MAX_COLUMNS).map((role, column) => (
                <Fragment key={column}>
                  {column > 0 && <Divider />}
                  <ListRow
                    bare
                    title={headingOf(layout, column)}
                    detail={examplesOf(layout, column)}
                    detailLines={1}
                    value={roleOf(layout, column)}
                    valueTone={role ? 'accent' : 'quiet'}
                    onPress={() => setOpen({ layout, column })}
                  />
                </Fragment>
              ))}
            </Card>
          </Section>
        ))}
      </Sheet>
      {open && (
        <ChoiceSheet<Role | null>
          label={t('whatIsColumn', { heading: headingOf(open.layout, open.column) })}
          detail={t('columnHolds', { examples: examplesOf(open.layout, open.column) })}
          options={[
            ...ROLES.filter((role) => open.layout.isOwn || !OWN_ROLES.includes(role)).map((value) => ({
              value,
              label: tRole(value),
            })),
            { value: null, label: t('notRead') },
          ]}
          value={open.layout.roles[open.column]}
          onChange={choose}
          onClose={() => setOpen(undefined)}
        />
      )}
    </>
  );
}
