import {create} from 'zustand';

interface Connection {
  hasNetwork: boolean;
  serverAnswers: boolean;
}

export const useConnection = create<Connection>(() => ({
  hasNetwork: true,
  serverAnswers: true,
}));

export function noteNetwork(hasNetwork: boolean): void {
  // What failed on the last network says nothing of this one.
  useConnection.setState({hasNetwork, serverAnswers: true});
}

export function noteServerAnswers(serverAnswers: boolean): void {
  useConnection.setState({serverAnswers});
}
