/** Common, pleasant English words of 4 to 7 letters. */
export const WORDS: readonly string[] = `
acorn admire agile almond amber anchor angel answer apple apricot apron arch arrow artist atlas
attic aurora autumn avenue awake bagel bakery balance balcony ballad ballet balloon bamboo
banana banjo banner barley barn basil basket beach beacon beam bean beaver bell bench berry
bicycle birch bird biscuit blanket bloom blossom blue boat bonfire bonus book bottle bounce
bouquet bowl branch brave bread breeze brick bridge bright bronze brook brush bubble bucket
bunny butter button cabin cactus cake calm camel camera camp canal candle candy canoe canvas
canyon captain caramel carpet carrot castle cedar celery cello cereal chalk chapter charm cheer
cheese cherry chess chime choir chorus cinema circle circus citrus clay clean clever cliff climb
clock cloud clover coast cocoa coconut coffee comet comfort compass concert cookie copper coral
corn cottage cotton courage cousin cradle craft crane crayon cream creek cricket crisp crown
crystal cupcake curtain cushion custard daisy dance dawn deer delight denim desk dessert diamond
diary dinner dolphin domino donkey door dove dragon drawing dream drift drum duck dune eager
eagle early earth easel east easy echo elegant emerald energy engine enjoy evening explore fable
fabric fair falcon family fancy farm feast feather fence fern ferry fiddle field finch flag
flame flannel float flour flower flute foam forest fortune fresh friend frog frost fruit fudge
funny galaxy gallery garden garlic gate gather gentle giant gift giggle ginger giraffe glacier
glad glass glide glitter globe glove glow goat golden goose grace grain grape grass green grove
guest guitar hammock happy harmony harp harvest hazel heart hedge hello herb hero heron hike
hill hobby holiday holly home honest honey hope horizon horse house humble idea igloo indigo
invent invite iris island jacket jade jasmine jazz jelly jewel jigsaw joke jolly journal journey
joyful juggle juice jump jungle kayak kettle kind kitchen kite kitten kiwi knit koala ladder
lagoon lake lamb lamp lantern lark laugh lawn leaf learn lemon letter library light lilac lily
lime linen lion listen lively llama lodge lotus lovely lucky lunar lunch magic magnet mango
maple marble market meadow medal mellow melody melon memory merry milk mint mirror mist mitten
moment monkey moon morning mosaic moss muffin museum music napkin nature neat nectar nest nimble
noble noodle north note novel nutmeg oasis oatmeal ocean olive onion opal opera orange orbit
orchard orchid otter oven oyster paddle paint palace palm pancake panda paper parade parcel park
parrot party pasta pastry path peace peach peanut pear pearl pebble pelican pencil penguin
pepper petal piano picnic picture pillow pilot pine pizza planet plant play plum pocket poem
polar pond pony popcorn poppy porch potato pottery prairie present pretzel prism prize pudding
puddle puffin pumpkin puppy purple puzzle quartz queen quest quick quiet quilt rabbit radio
radish raft rain rainbow raisin ready recipe reef relax rhyme rhythm ribbon rice riddle ripple
rise river robin rocket rose round ruby saddle sage sail salad salmon sand sandal satin scarf
season seed shade shell shine shore silk silver simple sing skate sketch sled smile smooth snack
snow sofa soft solar song soup spark sparrow spice splash spoon spring sprout star steady stone
story stream studio sugar summer summit sunny sunrise sunset swan sweater sweet swift swim swing
syrup table talent tango teacup teapot tennis tent thanks thyme ticket tide tidy tiger timber
toast toffee tomato topaz toucan tower trail train travel treat tree trophy trumpet trust tulip
tune turtle twig twinkle unicorn unique upbeat useful valley vanilla vase velvet verse village
vine violet violin visit vivid voice voyage waffle wagon walk walnut walrus wander warm water
wave weekend welcome whale wheat wheel whistle willow window wing winter wise wish wizard wonder
wood wool world wren yacht yard yarn yellow yoga young zebra zest
`
  .trim()
  .toUpperCase()
  .split(/\s+/);
