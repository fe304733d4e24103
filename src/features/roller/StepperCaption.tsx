import type { ReactElement } from "react";

import { AppText } from "../../components/AppText";

interface StepperCaptionProps {
  text: string;
  isWheelTarget: boolean;
}

export function StepperCaption({ text, isWheelTarget }: StepperCaptionProps): ReactElement {
  return (
    <AppText
      aria-hidden
      variant="overline"
      color={isWheelTarget ? "accent" : "secondaryText"}
      isCentered
      maxFontSizeMultiplier={1}
    >
      {text}
    </AppText>
  );
}
