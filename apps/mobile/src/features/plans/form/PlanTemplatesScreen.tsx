import { listPlanTemplates } from '@ride/client/plans/planQueries';
import { deletePlanTemplate } from '@ride/client/plans/planWrites';
import { joinDetails } from '@ride/core/formatting/text';
import { BUILT_IN_TEMPLATE_GROUPS } from '@ride/core/plans/builtInTemplates';
import { describeSteps } from '@ride/core/plans/describePlan';
import {
  ACTIVITY_TYPE_LABELS,
  getPlanSessionKind,
  getPlanTarget,
  type PlanContent,
  type PlanTemplate,
} from '@ride/core/plans/plan';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ScreenProps } from '../../../navigation/routes';
import { useDependencies } from '../../../platform/AppDependencies';
import { useAccountServices } from '../../../state/AccountServices';
import { useAction, useDatabaseQuery } from '../../../state/queries';
import { useRider } from '../../../state/RiderContext';
import { IconBadge } from '../../../ui/badges';
import { Card } from '../../../ui/Card';
import { IconButton } from '../../../ui/IconButton';
import { Column, Row } from '../../../ui/layout';
import { ListRow } from '../../../ui/ListRow';
import { ScrollScreen } from '../../../ui/screens';
import { Section } from '../../../ui/Section';
import { SESSION_KIND_ICONS } from '../../../ui/sessionKindIcons';
import { useIsLargeText } from '../../../ui/theme';
import { StepThumbnail } from '../StepProfile';
import { usePlanningRules } from '../usePlanningRules';

function TemplateRow({ template, onPress }: { template: PlanContent; onPress: () => void }) {
  const { title, activityType, steps } = template;
  const isLargeText = useIsLargeText();
  const icon = SESSION_KIND_ICONS[getPlanSessionKind(activityType)];
  const picture = steps.some((step) => step.gait) ? (
    <StepThumbnail steps={steps} />
  ) : (
    <IconBadge icon={icon} />
  );
  return (
    <ListRow
      title={title}
      subtitle={joinDetails([ACTIVITY_TYPE_LABELS[activityType], describeSteps(steps)])}
      leading={!isLargeText && picture}
      onPress={onPress}
    />
  );
}

function DeleteTemplateButton({ template }: { template: PlanTemplate }) {
  const { dialogs } = useDependencies();
  const { database } = useAccountServices();
  const remove = useAction({
    errorTitle: 'Couldn’t delete the template',
    async run() {
      const isConfirmed = await dialogs.confirm({
        title: 'Delete this template?',
        message: 'Plans that were made from it stay.',
        confirmLabel: 'Delete',
        isDestructive: true,
      });
      if (isConfirmed) await deletePlanTemplate(database, template.id);
    },
  });
  const label = `Delete template ${template.title}`;
  return (
    <IconButton
      icon={TrashIcon}
      label={label}
      variant="plain"
      color="textSecondary"
      onPress={() => remove.mutate()}
    />
  );
}

export function PlanTemplatesScreen({ route, navigation }: ScreenProps<'PlanTemplates'>) {
  const { ownerId, date } = route.params;
  const { formatter, today } = useRider();
  const { data: rules } = usePlanningRules(ownerId);
  const { data: savedTemplates = [] } = useDatabaseQuery(['planTemplates'], listPlanTemplates);
  const openEditor = (template?: PlanContent) => navigation.navigate('NewPlan', { ownerId, date, template });
  const isUsable = (template: PlanContent) =>
    getPlanTarget(template.activityType) === 'horse' || rules?.canPlanWithoutHorse === true;
  const ownTemplates = savedTemplates.filter(isUsable);

  return (
    <ScrollScreen>
      <Card variant="list">
        <ListRow
          title="Write your own"
          subtitle={formatter.formatRelativeDate(date, today, 'long')}
          leading={<IconBadge icon={PencilSimpleIcon} />}
          onPress={() => openEditor()}
        />
      </Card>
      {ownTemplates.length > 0 && (
        <Section title="Your templates">
          <Card variant="list">
            {ownTemplates.map((template) => (
              <Row key={template.id} gap="xs">
                <Column fill>
                  <TemplateRow template={template} onPress={() => openEditor(template)} />
                </Column>
                <DeleteTemplateButton template={template} />
              </Row>
            ))}
          </Card>
        </Section>
      )}
      {BUILT_IN_TEMPLATE_GROUPS.filter((group) => group.templates.every(isUsable)).map((group) => (
        <Section key={group.title} title={group.title} footnote={group.footnote}>
          <Card variant="list">
            {group.templates.map((template) => (
              <TemplateRow key={template.title} template={template} onPress={() => openEditor(template)} />
            ))}
          </Card>
        </Section>
      ))}
    </ScrollScreen>
  );
}
