import type { RouteProp } from "@react-navigation/native";
import type { RootStackParamList } from "@/context/navigation";

export interface ScreenProps<Name extends keyof RootStackParamList> {
  route: RouteProp<RootStackParamList, Name>;
}
