import { listPlanTemplates } from '@ride/client/plans/planQueries';
import { joinDetails } from '@ride/core/formatting/text';
import { BUILT_IN_TEMPLATE_GROUPS } from '@ride/core/plans/builtInTemplates';
import { getPlanTarget, type PlanContent } from '@ride/core/plans/plan';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import type { ScreenProps } from '../../../navigation/routes';
import { useDatabaseQuery } from '../../../state/queries';
import { useRider } from '../../../state/RiderContext';
import { IconBadge } from '../../../ui/badges';
import { Card } from '../../../ui/Card';
import { ListRow } from '../../../ui/ListRow';
import { PendingScreen } from '../../../ui/PendingScreen';
import { ScrollScreen } from '../../../ui/screens';
import { Section } from '../../../ui/Section';
import { CalendarLoader } from '../CalendarLoader';
import type { PlanningRules } from '../usePlanningRules';
import { SavedTemplateRow, TemplateRow } from './TemplateRow';

interface TemplateListProps {
  date: string;
  rules: PlanningRules;
  /** Receives no template for an empty plan. */
  onSelect: (template?: PlanContent) => void;
}

function TemplateList({ date, rules, onSelect }: TemplateListProps) {
  const { formatter, today } = useRider();
  const query = useDatabaseQuery(['planTemplates'], listPlanTemplates);
  if (!query.data) return <PendingScreen query={query} />;

  const isUsable = (template: PlanContent) =>
    rules.canPlanWithoutHorse || getPlanTarget(template.activityType) === 'horse';
  const savedTemplates = query.data.filter(isUsable);
  return (
    <ScrollScreen>
      <Section
        title={joinDetails([formatter.formatRelativeDate(date, today, 'long'), rules.trainedRiderName])}
      >
        <Card variant="list">
          <ListRow
            title="Write your own"
            subtitle="Or start from a template below."
            leading={<IconBadge icon={PencilSimpleIcon} />}
            onPress={() => onSelect()}
          />
        </Card>
      </Section>
      {savedTemplates.length > 0 && (
        <Section title="Your templates">
          <Card variant="list">
            {savedTemplates.map((template) => (
              <SavedTemplateRow key={template.id} template={template} onPress={() => onSelect(template)} />
            ))}
          </Card>
        </Section>
      )}
      {BUILT_IN_TEMPLATE_GROUPS.filter((group) => group.templates.every(isUsable)).map((group) => (
        <Section key={group.title} title={group.title} footnote={group.footnote}>
          <Card variant="list">
            {group.templates.map((template) => (
              <TemplateRow key={template.title} template={template} onPress={() => onSelect(template)} />
            ))}
          </Card>
        </Section>
      ))}
    </ScrollScreen>
  );
}

export function PlanTemplatesScreen({ route, navigation }: ScreenProps<'PlanTemplates'>) {
  const { ownerId, date } = route.params;
  const openEditor = (template?: PlanContent) => navigation.navigate('NewPlan', { ownerId, date, template });
  return (
    <CalendarLoader ownerId={ownerId}>
      {(rules) => <TemplateList date={date} rules={rules} onSelect={openEditor} />}
    </CalendarLoader>
  );
}
