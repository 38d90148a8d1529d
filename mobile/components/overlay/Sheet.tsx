import { Portal } from '@gorhom/portal'
import { type ReactNode, use, useEffect, useState } from 'react'
import { Keyboard, KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native'
import Animated, { css, useReducedMotion } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import IconButton from '@/components/ui/IconButton'
import Row from '@/components/ui/Row'
import Stack from '@/components/ui/Stack'
import Text from '@/components/ui/Text'
import { FLOATING, RADII, SIZES } from '@/config/theme.config'
import { FocusContext } from '@/context/FocusContext'
import { usePalette } from '@/context/PaletteContext'
import { useAfterFrame } from '@/hooks/useAfterFrame'
import { useBackButton } from '@/hooks/useBackButton'
import { useBottomInset } from '@/hooks/useBottomInset'
import { useSheetStack } from '@/hooks/useSheetStack'
import { t } from '@/lang/i18n'
import Layer from './Layer'

interface SheetProps {
  title: string
  /** For rows that reach from edge to edge. */
  flush?: boolean
  /** It cannot be closed while what it started is under way. */
  busy?: boolean
  /** Stays in sight while the rest scrolls. */
  footer?: ReactNode
  children: ReactNode
  onClose(): void
}

const RISE = {
  animationName: css.keyframes({ from: { transform: [{ translateY: '80%' }] } }),
  animationDuration: 180,
  animationTimingFunction: 'ease-out',
} as const

/** Its title comes over the screen's edge at once, and it rises from there when the rest has been laid out. */
const Panel = ({
  title,
  flush,
  busy,
  footer,
  children,
  covered,
  onClose: close,
}: SheetProps & { covered: boolean }): ReactNode => {
  const onClose = (): void => (busy ? undefined : close())
  const { card, scrim } = usePalette()
  const { top } = useSafeAreaInsets()
  const bottom = useBottomInset()
  const open = use(FocusContext)
  // A phone starts an animation as soon as it is asked for, which must not be before the body is there.
  const [bodyEnd, setBodyEnd] = useState<View | null>(null)
  const rising = !useReducedMotion() && bodyEnd !== null
  const arrived = useAfterFrame(open, false) || bodyEnd !== null

  // It makes room only for a keyboard that comes up after it.
  useEffect(() => {
    if (open) {
      Keyboard.dismiss()
      return () => Keyboard.dismiss()
    }
  }, [open])
  useBackButton(!covered, onClose)

  return (
    <Layer covered={covered} hidden={!open}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        style={[StyleSheet.absoluteFill, { backgroundColor: scrim }]}
        onPress={onClose}
      />
      <KeyboardAvoidingView behavior="padding" style={[styles.room, { paddingTop: top + SIZES.gutter }]}>
        <Animated.View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[styles.sheet, rising && RISE, { backgroundColor: card }]}
        >
          <Row style={styles.header}>
            <Text kind="name" level={2} numberOfLines={3} grow>
              {title}
            </Text>
            <IconButton icon="close" label={t('common.close')} disabled={busy} onPress={onClose} />
          </Row>
          {arrived && (
            <>
              <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={!flush && styles.content}>
                {children}
              </ScrollView>
              {footer && (
                <Stack gap={8} style={styles.content}>
                  {footer}
                </Stack>
              )}
              <View ref={setBodyEnd} style={{ height: bottom + 8 }} />
            </>
          )}
        </Animated.View>
      </KeyboardAvoidingView>
    </Layer>
  )
}

/**
 * Open while mounted, and kept out of sight while its screen is. It is no native modal, so toasts, other sheets and
 * the sign-in prompt can all come over it.
 */
const Sheet = (props: SheetProps): ReactNode => {
  const open = use(FocusContext)
  const { level, covered } = useSheetStack(open)
  return (
    <Portal>
      <FocusContext key={level} value={open}>
        <Panel {...props} covered={covered} />
      </FocusContext>
    </Portal>
  )
}

const styles = StyleSheet.create({
  room: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', pointerEvents: 'box-none' },
  sheet: {
    ...FLOATING,
    flexShrink: 1,
    width: '100%',
    maxWidth: SIZES.column,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  header: { paddingLeft: SIZES.gutter, paddingRight: 6, paddingTop: 10 },
  content: { paddingHorizontal: SIZES.gutter, paddingVertical: 8, gap: 12 },
})

export default Sheet
