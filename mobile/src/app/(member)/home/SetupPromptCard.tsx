export default function SetupPromptCard(): null {
  return null;
}
