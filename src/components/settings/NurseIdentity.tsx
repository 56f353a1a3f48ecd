import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { findProfile } from '../../database/repositories/profiles';
import { useQuery } from '../../hooks/useQuery';
import { useRuntime } from '../../hooks/useRuntime';
import { spacing } from '../../theme/metrics';
import { formatFullName } from '../../utils/names';
import { Avatar } from '../Avatar';
import { Column } from '../Layout';
import { Typography } from '../Typography';

// Keeps the rows below from moving when the profile has loaded.
const BLANK_NAME = { firstName: '', lastName: '' };

export function NurseIdentity(): ReactElement {
  const email = useStore(useRuntime().authStore, state => state.session?.email);
  const person = useQuery(findProfile).data ?? BLANK_NAME;
  return (
    <Column align="center" gap="small" style={styles.identity}>
      <Avatar person={person} isLarge />
      <Column gap="none" style={styles.text}>
        <Typography variant="screenTitle" align="center">
          {formatFullName(person)}
        </Typography>
        <Typography variant="secondary" align="center">
          {email}
        </Typography>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  identity: { paddingTop: spacing.small },
  text: { alignSelf: 'stretch' },
});
