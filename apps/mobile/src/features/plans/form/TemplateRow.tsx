import { deletePlanTemplate } from '@ride/client/plans/planWrites';
import { getPlanSessionKind, type PlanContent, type PlanTemplate } from '@ride/core/plans/plan';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useDependencies } from '../../../platform/AppDependencies';
import { useAccountServices } from '../../../state/AccountServices';
import { useAction } from '../../../state/queries';
import { IconBadge } from '../../../ui/badges';
import { IconButton } from '../../../ui/IconButton';
import { Column, Row } from '../../../ui/layout';
import { ListRow } from '../../../ui/ListRow';
import { SESSION_KIND_ICONS } from '../../../ui/sessionKindIcons';
import { describePlanContent } from '../planLabels';
import { StepThumbnail } from '../StepProfile';

interface TemplateRowProps {
  template: PlanContent;
  hasCaret?: boolean;
  onPress: () => void;
}

export function TemplateRow({ template, hasCaret = true, onPress }: TemplateRowProps) {
  const { title, activityType, steps } = template;
  const thumbnail = steps.some((step) => step.gait !== null) ? (
    <StepThumbnail steps={steps} />
  ) : (
    <IconBadge icon={SESSION_KIND_ICONS[getPlanSessionKind(activityType)]} />
  );
  return (
    <ListRow
      title={title}
      subtitle={describePlanContent(template)}
      leading={thumbnail}
      trailing={hasCaret ? undefined : false}
      onPress={onPress}
    />
  );
}

/** One of the rider's own templates, with the button that deletes it. */
export function SavedTemplateRow({ template, onPress }: { template: PlanTemplate; onPress: () => void }) {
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
  return (
    <Row gap="xs">
      <Column fill>
        <TemplateRow template={template} hasCaret={false} onPress={onPress} />
      </Column>
      <IconButton
        icon={TrashIcon}
        label={`Delete template ${template.title}`}
        variant="plain"
        color="textSecondary"
        onPress={() => remove.mutate()}
      />
    </Row>
  );
}
