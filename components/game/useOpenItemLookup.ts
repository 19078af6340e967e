import { useCallback } from "react";
import { useAppNavigation } from "@/context/useAppNavigation";

export function useOpenItemLookup(): (itemId: string) => void {
  const navigation = useAppNavigation();
  return useCallback((itemId) => navigation.push("ItemLookup", { itemId }), [navigation]);
}
