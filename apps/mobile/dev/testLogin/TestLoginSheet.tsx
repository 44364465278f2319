import { useState, type ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, Text, TextInput, View } from 'react-native';
import type { TestLogin } from './testLoginApi';

interface TestLoginSheetProps {
  logins: TestLogin[];
  /** Receives null if the user cancels. */
  onSelect(subject: string | null): void;
}

/** Replaces Apple's sign-in sheet. */
export function TestLoginSheet({ logins, onSelect }: TestLoginSheetProps): ReactNode {
  const [subject, setSubject] = useState('');

  return (
    <Modal transparent statusBarTranslucent onRequestClose={() => onSelect(null)}>
      <View style={styles.backdrop}>
        <View style={styles.sheet}>
          <Text role="heading" style={styles.title}>
            Test logins
          </Text>
          <Text style={styles.description}>Development builds show these in place of Apple.</Text>
          {logins.map((login) => (
            <Pressable
              key={login.subject}
              role="button"
              style={styles.item}
              onPress={() => onSelect(login.subject)}
            >
              <Text style={styles.label}>{login.label}</Text>
              <Text style={styles.description}>{login.description}</Text>
            </Pressable>
          ))}
          <TextInput
            aria-label="Other subject"
            placeholder="Other subject, then Enter"
            placeholderTextColor="#526164"
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="go"
            style={styles.input}
            value={subject}
            onChangeText={setSubject}
            onSubmitEditing={() => subject.trim() && onSelect(subject.trim())}
          />
          <Pressable role="button" style={styles.cancel} onPress={() => onSelect(null)}>
            <Text style={styles.label}>Cancel</Text>
          </Pressable>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'center', padding: 16, backgroundColor: '#08141694' },
  sheet: { padding: 20, paddingBottom: 8, borderRadius: 24, backgroundColor: '#FFFFFF' },
  title: { fontFamily: 'Mukta-Bold', fontSize: 20, lineHeight: 30, color: '#172326' },
  item: { paddingVertical: 10, borderBottomWidth: 1, borderColor: '#E0E6E6' },
  label: { fontFamily: 'Mukta-SemiBold', fontSize: 18, lineHeight: 27, color: '#0B7A75' },
  description: { fontFamily: 'Mukta-Regular', fontSize: 14, lineHeight: 21, color: '#526164' },
  input: {
    minHeight: 48,
    marginTop: 14,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: 12,
    borderColor: '#7C8A8C',
    fontFamily: 'Mukta-Regular',
    fontSize: 16,
    color: '#172326',
  },
  cancel: { minHeight: 48, marginTop: 4, alignItems: 'center', justifyContent: 'center' },
});
