export interface GuestActionProps {
  personId: string;
  name: string;
}
