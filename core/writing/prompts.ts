import type { Chapter } from '../family/chapters';

// None asks what a child can do yet, and none takes a partner, a kind of birth or a way of feeding
// for granted.
const PROMPTS_BY_TOPIC: Record<string, string[]> = {
  trying: [
    'Where were you when you first said out loud that you wanted a child?',
    'Describe an ordinary Sunday in your home, just as it is now.',
    'Which small thing from your own childhood would you love to pass on?',
    'Who or what has been good company while you hope?',
  ],
  pregnancy: [
    'Is there a day from this time that you want to keep, just as it was?',
    'Did you have a name for them, even a silly or a secret one?',
    'Is there anything you would like to say to them?',
    'Who was kind to you, and what did they do?',
  ],
  between: [
    'Where do you go when you need some quiet?',
    'What has been a comfort this week, however small?',
    'Write down something a person said that you were glad to hear.',
    'What can you see from your window today?',
  ],
  'weeks-1-13': [
    'Tell the story of the ten minutes after you found out.',
    'Who did you most want to tell, and how did you picture their face?',
    'Which smells and tastes have changed their minds about you?',
    'What do you call the baby for now, and how did that start?',
  ],
  'weeks-14-27': [
    'Which names are on the list, and which were laughed off it?',
    'What music, voices and noises fill the days around the bump?',
    'What was the first thing you bought, made or were handed down?',
    'Write down a dream you’ve had about the baby, however odd.',
  ],
  'weeks-28': [
    'Describe the corner where the baby will sleep.',
    'What do you think about when you’re awake in the night?',
    'What is the oddest thing you’ve cleaned, cooked or packed this week?',
    'Where is the first place you want to take them, and why there?',
  ],
  birth: [
    'What was the weather doing, and what could you see from the room?',
    'What were your first words to them?',
    'Who looked after you that day? Write down one thing they did.',
    'What did you notice first: hair, hands, a sound, a frown?',
  ],
  'month-1': [
    'Tell the story of your first night under the same roof.',
    'Describe their hands as if no photo existed.',
    'Who brought food, sent a message or washed the dishes?',
    'How did they get their name, and when did it start to feel like theirs?',
  ],
  'month-2': [
    'Write out the song you keep singing, made-up words and all.',
    'What is the strangest thing that settles them?',
    'Walk through yesterday, from the first waking to the last.',
    'What do they stare at as if it were the finest thing in the world?',
  ],
  'month-3': [
    'What does your home look and sound like at four in the morning?',
    'List every nickname so far, and who uses it.',
    'Try to spell the sounds they make.',
    'What have you learned to do with one hand?',
  ],
  'month-4': [
    'Describe the walk you take most often, corner by corner.',
    'What has a stranger said about them that stayed with you?',
    'Empty the bag you carry everywhere. What’s in it today?',
    'What does their face do when the wind touches it?',
  ],
  'month-5': [
    'Who are they gladdest to see, and how can you tell?',
    'What is the silliest thing you’ve done to amuse them?',
    'What do you talk to them about when nobody else is listening?',
    'Whose expression have you caught on their face?',
  ],
  'month-6': [
    'What would you tell yourself on the first night, if you could?',
    'Which outgrown piece of clothing can’t you give away?',
    'Describe a mealtime at your table, mess included.',
    'What has surprised you about the parent you are?',
  ],
  'month-7': [
    'Which household object beats every toy they own?',
    'Describe bath time, from the tap to the towel.',
    'What are the first five minutes of the morning like?',
    'Tell the story of a plan that fell apart and made a good day anyway.',
  ],
  'month-8': [
    'Lie on the floor beside them. What does the room look like from there?',
    'Which animal have they met, and what did each make of the other?',
    'What have you noticed only because they noticed it first?',
    'Which book is the most chewed, and which page is the best?',
  ],
  'month-9': [
    'How do they let you know that the answer is no?',
    'What do their hands do while they fall asleep?',
    'Describe a habit of theirs that nobody taught them.',
    'What do they love that you never expected them to?',
  ],
  'month-10': [
    'How do they take part in the cooking, the washing or the shopping?',
    'Which family custom have they joined, and which have they started?',
    'Who in the neighbourhood knows them by name?',
    'Write the rules of a game that only the two of you play.',
  ],
  'month-11': [
    'What is the furthest you’ve been together, and how did you get there?',
    'What have you found in a place where it doesn’t belong?',
    'What did they make of grass, sand, rain or snow?',
    'Describe the journey home after a big day.',
  ],
  'month-12': [
    'What were you doing a year ago this week?',
    'Pick one ordinary day from this year to live again. Which is it?',
    'Introduce them in five words, with a story for one of the five.',
    'Who carried you through this year, and what would you like them to know?',
  ],
  'quarter-1': [
    'Tell the story of the birthday: who came, what you ate, what was ignored.',
    'Start a dictionary of their sounds and signs, with translations.',
    'What has to come along whenever you leave the house?',
    'How do they greet you after time apart?',
  ],
  'quarter-2': [
    'Which cupboard, drawer or button can’t be left alone?',
    'What happens when their favourite music comes on?',
    'It went quiet in the next room. What did you find?',
    'What have they copied from you, for better or worse?',
  ],
  'quarter-3': [
    'What did they hand you today as if it were gold?',
    'Describe the slowest walk you’ve taken, and every stop on the way.',
    'What would they eat at every meal, if it were up to them?',
    'Introduce their dearest toy: its name, its smell, its injuries.',
  ],
  'quarter-4': [
    'What do they insist on doing by themselves?',
    'Write down bedtime, step by step, in the order that they require.',
    'What was the smallest cause of the biggest feelings this week?',
    'When have you seen them be gentle?',
  ],
  'quarter-5': [
    'What did they like best about turning two? It may have been a box.',
    'Which of their own words or signs do you hope nobody ever corrects?',
    'Describe an outfit that they chose.',
    'Who do they count as a friend, whether person, animal or vehicle?',
  ],
  'quarter-6': [
    'Which story do you now know by heart, and which part gets the biggest reaction?',
    'What is their idea of a very good joke?',
    'Which part do you get when you play together, and how are you directed?',
    'Where do they always want to go back to?',
  ],
  'quarter-7': [
    'What have they wondered about that you couldn’t explain?',
    'What has the sofa, the box or the blanket been this week?',
    'Report on a negotiation that you lost.',
    'When were they brave, and what helped?',
  ],
  'quarter-8': [
    'Plan their perfect day as they would plan it.',
    'What is still exactly as it was in their first week?',
    'What have they taught you that you use every day?',
    'What do you hope they keep of who they are right now?',
  ],
  later: [
    'Which story about their baby days do they like to hear?',
    'Look through this journal together. Where did they stop, and why?',
    'What are they an expert on at the moment?',
    'Write a few lines for them to read at the age that you are today.',
  ],
};

export const promptsFor = ({ topic }: Chapter): string[] => PROMPTS_BY_TOPIC[topic] ?? [];
