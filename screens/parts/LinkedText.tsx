import { useMemo } from 'react';
import { Platform, Text } from 'react-native';

import { Dialog } from '../../components/Dialog';
import { Typography, type TypographyProps } from '../../components/Typography';
import { useDialogState } from '../../hooks/useDialogState';
import { useLessons } from '../../hooks/useLessons';
import { createStyleHook } from '../../hooks/usePalette';
import type { Term } from '../../study/lessons';
import { TermDetails } from './TermDetails';

/** Android exposes nested text to TalkBack only as a link. */
const TERM_ROLE = Platform.OS === 'web' ? 'button' : 'link';

type LinkedTextProps = Omit<TypographyProps, 'children'> & {
  text: string;
  /** Set on an unanswered question, where a term's diagram could show the answer. */
  hidesDiagrams?: boolean;
  onTermOpen?: () => void;
};

/** Running text in which a tap on a trade word opens its definition. */
export function LinkedText({ text, hidesDiagrams, onTermOpen, ...typographyProps }: LinkedTextProps) {
  const styles = useStyles();
  const { linkTerms } = useLessons();
  const segments = useMemo(() => linkTerms(text), [linkTerms, text]);
  const [openTerm, setOpenTerm] = useDialogState<Term | null>(null);

  function openDefinition(term: Term): void {
    setOpenTerm(term);
    onTermOpen?.();
  }

  return (
    <>
      {/* A browser's translator detaches the text nodes, and updating them throws. `key` replaces their parent. */}
      <Typography key={text} {...typographyProps}>
        {segments.map(({ text: segmentText, term }) =>
          term ? (
            <Text key={term.id} role={TERM_ROLE} onPress={() => openDefinition(term)} style={styles.term}>
              {segmentText}
            </Text>
          ) : (
            segmentText
          ),
        )}
      </Typography>
      {openTerm && (
        <Dialog title={openTerm.name} onClose={() => setOpenTerm(null)}>
          <TermDetails term={openTerm} hidesDiagram={hidesDiagrams} />
        </Dialog>
      )}
    </>
  );
}

const useStyles = createStyleHook((palette) => ({
  term: { textDecorationLine: 'underline', textDecorationStyle: 'dotted', textDecorationColor: palette.accent },
}));
