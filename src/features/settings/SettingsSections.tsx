import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "../../components/AppText";
import { CardSection } from "../../components/CardSection";
import { Slider } from "../../components/Slider";
import { SwitchRow } from "../../components/SwitchRow";
import type { GlowSettings } from "../../core/dice/glow";
import { SHAKE_SENSITIVITY_RANGE } from "../../core/shakeDetector";
import { ChoiceRow } from "./ChoiceRow";
import { NotationSettingRow } from "./NotationSettingRow";
import { useSettings } from "./useSettings";

const SENSITIVITY_LABELS = ["Lowest", "Low", "Medium", "High", "Highest"];

type GlowChoice = "max" | "one" | "both" | "none";

function getGlowChoice({ glowMax, glowOne }: GlowSettings): GlowChoice {
  if (glowMax) return glowOne ? "both" : "max";
  return glowOne ? "one" : "none";
}

function getGlowSettings(choice: GlowChoice): GlowSettings {
  return {
    glowMax: choice === "max" || choice === "both",
    glowOne: choice === "one" || choice === "both",
  };
}

export function RollingSection(): ReactElement {
  const { bindSetting } = useSettings();
  return (
    <CardSection title="Rolling">
      <ChoiceRow
        title="Apply the modifier"
        labels={{ total: "Once, to the total", perDie: "To each die" }}
        {...bindSetting("modifierMode")}
      />
      <ChoiceRow
        title="The wheel changes"
        labels={{ count: "Count", modifier: "Modifier", sides: "Die" }}
        {...bindSetting("wheelTarget")}
      />
      <ChoiceRow
        title="Advantage rerolls"
        labels={{ whole: "Whole roll", d20: "Only the d20" }}
        {...bindSetting("advantageScope")}
      />
      <NotationSettingRow title="0000 rolls" {...bindSetting("zeroRoll")} />
      <NotationSettingRow title="“1  1  1” rolls" {...bindSetting("tripleOneRoll")} />
      <SwitchRow
        title="Daggerheart"
        description="0000 rolls Hope and Fear dice"
        {...bindSetting("daggerheart")}
      />
    </CardSection>
  );
}

export function AppearanceSection(): ReactElement {
  const { settings, changeSettings, bindSetting } = useSettings();
  return (
    <CardSection title="Look and feel">
      <ChoiceRow
        title="Roll animation"
        labels={{ bounce: "Bounce", spin: "Spin", none: "None" }}
        {...bindSetting("animation")}
      />
      <ChoiceRow
        title="Glow"
        labels={{ max: "Max", one: "1s", both: "Both", none: "None" }}
        value={getGlowChoice(settings)}
        onChange={(choice) => changeSettings(getGlowSettings(choice))}
      />
      <ChoiceRow
        title="Theme"
        labels={{ dark: "Dark", light: "Light", system: "Match phone" }}
        {...bindSetting("theme")}
      />
      <SwitchRow
        title="Haptics"
        description="A tap for glowing dice and wheel steps"
        {...bindSetting("haptics")}
      />
    </CardSection>
  );
}

export function TableSection(): ReactElement {
  const { settings, bindSetting } = useSettings();
  const sensitivityLabel = SENSITIVITY_LABELS[settings.shakeSensitivity - 1];
  return (
    <CardSection title="At the table">
      <SwitchRow
        title="Shake to roll"
        description="A shake or a flick starts Big Roll"
        {...bindSetting("shake")}
      />
      {settings.shake && (
        <View>
          <AppText variant="control">Shake sensitivity: {sensitivityLabel}</AppText>
          <Slider
            label="shake sensitivity"
            valueText={sensitivityLabel}
            range={SHAKE_SENSITIVITY_RANGE}
            highlightedSide="below"
            {...bindSetting("shakeSensitivity")}
          />
        </View>
      )}
      <SwitchRow
        title="Keep the screen on"
        description="While Nibble is open"
        {...bindSetting("keepScreenOn")}
      />
    </CardSection>
  );
}
