import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import type { PassForm } from "@/hooks/usePassForm";

interface Props extends Pick<ViewProps, "style" | "children"> {
	form: PassForm;
	field: string;
}

/** Wraps a field, so that the form can scroll to it when it holds the first error. */
export function ErrorAnchor({ form: { firstError, errorRef }, field, ...view }: Props): ReactNode {
	return <View {...view} ref={firstError === field ? errorRef : undefined} collapsable={false} />;
}
