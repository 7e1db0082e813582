import { observer } from 'mobx-react-lite';
import { ScrollView, useColorScheme, View } from 'react-native';
import { Button } from '../../src/ui/Button';
import { Column } from '../../src/ui/layout';
import { Text } from '../../src/ui/Text';
import { ColorSchemeContext, createThemedStyles } from '../../src/ui/theme';
import { radius, spacing } from '../../src/ui/tokens';
import type { FakeDialog, FakeDialogPresenter } from './FakeDialogPresenter';

function DialogView({ dialog, presenter }: { dialog: FakeDialog; presenter: FakeDialogPresenter }) {
  const styles = useStyles();
  return (
    <View style={[styles.scrim, dialog.presentation === 'sheet' ? styles.sheetScrim : styles.alertScrim]}>
      <View role="dialog" aria-modal aria-label={dialog.title ?? 'Menu'} style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.content}>
          {dialog.title !== undefined && (
            <Column gap="xs" style={styles.text}>
              <Text variant="headline">{dialog.title}</Text>
              {dialog.message !== undefined && (
                <Text variant="detail" color="textSecondary">
                  {dialog.message}
                </Text>
              )}
            </Column>
          )}
          {dialog.items.map((item, index) => (
            <Button
              key={index}
              label={item.label}
              size="compact"
              variant={item.isDestructive ? 'danger' : 'secondary'}
              onPress={() => presenter.selectItem(item)}
            />
          ))}
        </ScrollView>
      </View>
    </View>
  );
}

/** Draws the first queued dialog over the app, in place of the system's alert or action sheet. */
export const FakeDialogHost = observer(function FakeDialogHost({
  presenter,
}: {
  presenter: FakeDialogPresenter;
}) {
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const dialog = presenter.dialogs.at(0);
  return (
    <ColorSchemeContext value={colorScheme}>
      {dialog && <DialogView dialog={dialog} presenter={presenter} />}
    </ColorSchemeContext>
  );
});

const useStyles = createThemedStyles((colors) => ({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  alertScrim: { justifyContent: 'center', padding: 40 },
  sheetScrim: { justifyContent: 'flex-end', padding: spacing.md, paddingVertical: 40 },
  dialog: { flexShrink: 1, borderRadius: radius.sheet, backgroundColor: colors.surface },
  content: { gap: spacing.sm, padding: spacing.lg },
  text: { padding: spacing.sm },
}));
