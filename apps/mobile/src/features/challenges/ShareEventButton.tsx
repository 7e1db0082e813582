import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import { IconButton } from '../../ui/IconButton';
import { useShareEvent } from './useShareEvent';

export function ShareEventButton({ slug, title }: { slug: string; title: string }) {
  const share = useShareEvent();
  return (
    <IconButton
      icon={ExportIcon}
      variant="plain"
      label={`Share ${title}`}
      onPress={() => share.mutate({ slug, message: `Ride ${title} with me.` })}
    />
  );
}
