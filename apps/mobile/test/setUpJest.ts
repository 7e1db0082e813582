import { notifyManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

setUpTests();
configure({ asyncUtilTimeout: 20_000 });

// Queries finish on their own, also between a test's steps.
notifyManager.setNotifyFunction((notify) => {
  act(notify);
});
