export interface WeekStory {
  week: number;
  title: string;
  text: string;
  tip: string;
}

/** Week 26 runs from 25 weeks, 0 days to 25 weeks, 6 days, and its story tells of those days. */
export const WEEK_STORIES: WeekStory[] = [
  {
    week: 1,
    title: 'Where the counting starts',
    text: 'A pregnancy is counted from the first day of the last period, so the story opens a little before there is anyone in it. This week is the soil being turned.',
    tip: 'A few lines about life as it is today make a lovely first page.',
  },
  {
    week: 2,
    title: 'Getting ready, quietly',
    text: 'In one ovary an egg is ripening, and the lining of the womb is growing thick and soft again. Around the end of this week the egg sets off.',
    tip: 'Questions about vitamins or medicines can go on a list for your midwife or doctor.',
  },
  {
    week: 3,
    title: 'One cell, then many',
    text: 'About now an egg and a sperm become a single cell. It divides as it drifts towards the womb: two, four, eight, and then a tiny hollow ball.',
    tip: 'There is nothing to get ready. One day you may like to know what you were doing this week.',
  },
  {
    week: 4,
    title: 'Settling in',
    text: 'The little ball of cells nestles into the lining of the womb. Some of its cells will become your baby, and others the placenta.',
    tip: 'You could write down who you would most like to tell first.',
  },
  {
    week: 5,
    title: 'The first news',
    text: 'The pregnancy hormone is rising, and a test may now show it. The embryo is a small disc of three layers, from which every part of a person will grow.',
    tip: 'Whenever you feel ready, you can look up how to book a first visit with a midwife or doctor.',
  },
  {
    week: 6,
    title: 'A flicker',
    text: 'A groove along the embryo’s back is folding into the tube that becomes the brain and spinal cord. Close by, the cells of the future heart begin to pulse.',
    tip: 'How did you find out? That story is worth keeping while it is fresh.',
  },
  {
    week: 7,
    title: 'Small buds',
    text: 'The embryo is curled like a comma. Buds appear where the arms and legs will be, and tiny hollows mark the places for eyes and ears.',
    tip: 'These can be tiring weeks. It may help to agree which chores can wait.',
  },
  {
    week: 8,
    title: 'Hands like paddles',
    text: 'The arm buds lengthen and flatten at their ends. The brain is growing quickly, and a face is beginning to gather itself around two small nostrils.',
    tip: 'One folder or drawer for letters and appointments saves some hunting later.',
  },
  {
    week: 9,
    title: 'Fingers, nearly',
    text: 'Ridges in the hands are parting into fingers, and the elbows can bend. The first small movements begin, much too slight for anyone to feel.',
    tip: 'A first visit often touches on family health, which can be a good excuse to ring a relative.',
  },
  {
    week: 10,
    title: 'A face of their own',
    text: 'There are eyelids now, an upper lip and the tip of a nose. The toes are separating, and the heart has its four chambers.',
    tip: 'If a nickname has crept in, Plumlet can use it. You will find it under Name and dates.',
  },
  {
    week: 11,
    title: 'Everything begun',
    text: 'The main organs have all been started, and the months ahead are for growing and ripening. Inside the gums lie the buds of milk teeth.',
    tip: 'You might think about who you would like beside you at a scan.',
  },
  {
    week: 12,
    title: 'Stretching out',
    text: 'Your baby stretches, turns and sometimes hiccups, with plenty of room to do it in. Nails are just starting at the tips of the fingers.',
    tip: 'If you are given a scan picture, a photo of it will outlast the paper.',
  },
  {
    week: 13,
    title: 'Sips and somersaults',
    text: 'Your baby swallows a little of the fluid around them, and the kidneys have begun their work. The placenta is taking over the task of sustaining the pregnancy.',
    tip: 'The news is yours to share, whenever and with whomever you like.',
  },
  {
    week: 14,
    title: 'New leaves',
    text: 'The neck is longer and the chin has lifted from the chest. Vocal cords are forming, though they will keep quiet for a good while yet.',
    tip: 'A photo in the same spot every few weeks makes a fine page in a book.',
  },
  {
    week: 15,
    title: 'Trying on expressions',
    text: 'The small muscles of the face are at work, and squints and frowns come and go. A hand may find its way to the mouth.',
    tip: 'A quiet evening could suit reading about leave from work where you live.',
  },
  {
    week: 16,
    title: 'Soft down',
    text: 'Fine, soft hair is starting to grow on skin that is still thin enough to see through. Beneath it, the skeleton is slowly turning to bone.',
    tip: 'You could begin a list of names, the silly ones included.',
  },
  {
    week: 17,
    title: 'Holding on',
    text: 'The hands can close, and sometimes they find each other. On each fingertip, ridges are settling into a pattern that nobody else has.',
    tip: 'Birth and baby classes can fill up, if you are curious to see what is nearby.',
  },
  {
    week: 18,
    title: 'Rolling over',
    text: 'Arms and legs move together more smoothly, and there is a lot of rolling. The cord grows longer and sturdier to keep up.',
    tip: 'Friends with older children are often glad to be asked what they could lend.',
  },
  {
    week: 19,
    title: 'Ears in place',
    text: 'The ears have reached their places at the sides of the head, and the tiny bones inside them are firming up. Yawns have joined the repertoire.',
    tip: 'First flutters come in their own time. When they do, you might note where you were.',
  },
  {
    week: 20,
    title: 'A coat for the water',
    text: 'A creamy layer called vernix is starting to cover the skin, to look after it through months afloat. In the brain, the senses are each finding a home.',
    tip: 'A longer scan is often offered around now. Your questions are welcome there too.',
  },
  {
    week: 21,
    title: 'Around the middle',
    text: 'Twenty weeks are complete. Your baby has spells of bustle and spells of rest, which need not match anyone else’s in the house.',
    tip: 'The middle of the story is a nice place for a letter to your baby.',
  },
  {
    week: 22,
    title: 'Eyebrows',
    text: 'Faint eyebrows have been sketched in, and hair may be starting on the head. There are taste buds too, and the fluid carries traces of the day’s meals.',
    tip: 'You might walk through your home and picture where the baby will sleep.',
  },
  {
    week: 23,
    title: 'Finding things to touch',
    text: 'Hands wander over the face, the feet and the cord. The eyes are formed, and move behind lids that are still closed.',
    tip: 'A short list of what you really want makes it easier when people ask.',
  },
  {
    week: 24,
    title: 'The first sounds',
    text: 'Hearing is just beginning. The nearest sounds come first: a heartbeat, a breath, the rumble of lunch.',
    tip: 'Is there a song that you keep humming? A voice note would keep it.',
  },
  {
    week: 25,
    title: 'A tree inside',
    text: 'In the lungs, airways go on branching like twigs. Their cells are starting to make the coating that will one day help them stay open.',
    tip: 'If you have a choice of places for the birth, you can ask whether you may look around first.',
  },
  {
    week: 26,
    title: 'Someone is listening',
    text: 'Voices reach the womb, muffled, like talk from the next room, and a sudden noise may be answered with a jump. A little fat is starting to smooth the skin.',
    tip: 'You could pick a story to read aloud. It may become an old friend.',
  },
  {
    week: 27,
    title: 'Eyes about to open',
    text: 'After months sealed shut, the eyelids are beginning to part, and they have lashes. The chest rises and falls in rehearsal for breathing.',
    tip: 'You might talk about who could help in the first weeks, and with what.',
  },
  {
    week: 28,
    title: 'Blossom',
    text: 'Your baby can blink now, and suck a thumb. Hiccups can sometimes be felt, as a run of small, even taps.',
    tip: 'Your midwife or doctor will be glad to talk about getting to know your baby’s movements.',
  },
  {
    week: 29,
    title: 'Something like dreams',
    text: 'Sleep is starting to have stages, one of them with quick movements of the eyes. The smooth surface of the brain is gathering into folds.',
    tip: 'Your wishes for the birth can start as three lines on a scrap of paper.',
  },
  {
    week: 30,
    title: 'Elbows and heels',
    text: 'The muscles are stronger, and a push can sometimes be seen from outside. The bone marrow has taken on the making of red blood cells.',
    tip: 'If you will travel by car, a dry afternoon is a pleasant time to puzzle out the seat.',
  },
  {
    week: 31,
    title: 'Light and shade',
    text: 'The pupils are learning to widen and narrow, and bright sunshine may arrive as a warm glow. Each hand has a good grip.',
    tip: 'A double batch of a favourite dinner leaves one for the freezer.',
  },
  {
    week: 32,
    title: 'Filling out',
    text: 'Arms and legs are growing rounder, and the creases in the skin are softening. Your baby can turn their head from side to side.',
    tip: 'You may like to find out who helps with feeding near you, however you hope to feed.',
  },
  {
    week: 33,
    title: 'Ten small nails',
    text: 'Fingernails are nearing the fingertips, with toenails following. Much of the day goes on sleep, and some on practising breaths and swallows.',
    tip: 'Washing the first tiny clothes is a small job that makes a good photo.',
  },
  {
    week: 34,
    title: 'Voices they know',
    text: 'Your baby is coming to know the tune of the voices heard most. The bones are hardening, while those of the skull stay separate and pliable for the birth.',
    tip: 'An open bag in a corner can be packed a little at a time.',
  },
  {
    week: 35,
    title: 'Putting it together',
    text: 'Sucking and swallowing are learning to keep time with each other, ready for a first feed. The lungs go on ripening.',
    tip: 'It can be a comfort to have your midwife’s or doctor’s number in every phone in the house.',
  },
  {
    week: 36,
    title: 'Snug',
    text: 'Your baby is tucked up with knees bent, and still wriggles and stretches as much as ever. The cheeks are getting plump.',
    tip: 'You could settle who will look after pets, plants or anyone else on the day.',
  },
  {
    week: 37,
    title: 'A parting gift',
    text: 'Antibodies are crossing the placenta, a loan of protection for the first months outside. Much of the soft down has gone.',
    tip: 'If the birth means a journey, a trial run will show you which door to use at night.',
  },
  {
    week: 38,
    title: 'Finishing touches',
    text: 'The brain and lungs are still busy maturing, and more fat is being laid by for warmth. Your baby may settle lower, now or not until labour.',
    tip: 'You can have a look at the contraction timer, so that it is familiar when you want it.',
  },
  {
    week: 39,
    title: 'Ready to hold a finger',
    text: 'The reflexes for the first day are in place: to turn towards a touch on the cheek, to suck, and to hold on tight.',
    tip: 'You might take a picture of home as it looks just before.',
  },
  {
    week: 40,
    title: 'A date with a circle round it',
    text: 'The due date comes as this week closes, though your baby has not seen the calendar. They go on sleeping, stretching and listening to you.',
    tip: 'A small, pleasant plan for each day can make the waiting lighter.',
  },
  {
    week: 41,
    title: 'In their own time',
    text: 'Forty weeks are complete. A due date was only ever an estimate, and meanwhile hair and nails keep growing.',
    tip: 'One message saying that you will share any news can answer everyone at once.',
  },
  {
    week: 42,
    title: 'At the garden gate',
    text: 'All this time you have been getting to know someone you have yet to see. Your midwife or doctor will talk with you about what comes next.',
    tip: 'You could write down your questions for that talk, and a line to your baby about the wait.',
  },
];
