package step

// Message identifies a text in each file of the locales directory.
type Message string

// Arithmetic.
const (
	Add                    Message = "Add"
	Subtract               Message = "Subtract"
	AddAndSubtract         Message = "AddAndSubtract"
	Multiply               Message = "Multiply"
	Divide                 Message = "Divide"
	CommonDenominator      Message = "CommonDenominator"
	CombineFractions       Message = "CombineFractions"
	MultiplyFractions      Message = "MultiplyFractions"
	MultiplyByReciprocal   Message = "MultiplyByReciprocal"
	ReduceFraction         Message = "ReduceFraction"
	PercentToDecimal       Message = "PercentToDecimal"
	EvaluatePower          Message = "EvaluatePower"
	SimplifyRoot           Message = "SimplifyRoot"
	RationalizeDenominator Message = "RationalizeDenominator"
	ApplySigns             Message = "ApplySigns"
	EvaluateFunction       Message = "EvaluateFunction"
	Calculate              Message = "Calculate"
)

// Algebra.
const (
	CombineLikeTerms    Message = "CombineLikeTerms"
	OrderTerms          Message = "OrderTerms"
	Distribute          Message = "Distribute"
	ExpandPower         Message = "ExpandPower"
	ExponentLaws        Message = "ExponentLaws"
	CancelFactors       Message = "CancelFactors"
	DivideEachTerm      Message = "DivideEachTerm"
	Simplify            Message = "Simplify"
	AlreadySimplest     Message = "AlreadySimplest"
	AssumePositive      Message = "AssumePositive"
	Substitute          Message = "Substitute"
	CommonFactor        Message = "CommonFactor"
	DifferenceOfSquares Message = "DifferenceOfSquares"
	PerfectSquare       Message = "PerfectSquare"
	ProductAndSum       Message = "ProductAndSum"
	FactorByGrouping    Message = "FactorByGrouping"
	DivideByFactors     Message = "DivideByFactors"
	Irreducible         Message = "Irreducible"
)

// Equations.
const (
	AddToBothSides        Message = "AddToBothSides"
	SubtractFromBothSides Message = "SubtractFromBothSides"
	MultiplyBothSides     Message = "MultiplyBothSides"
	DivideBothSides       Message = "DivideBothSides"
	DivideAndReverse      Message = "DivideAndReverse"
	SwapSides             Message = "SwapSides"
	ZeroProduct           Message = "ZeroProduct"
	Discriminant          Message = "Discriminant"
	QuadraticFormula      Message = "QuadraticFormula"
	NegativeDiscriminant  Message = "NegativeDiscriminant"
	TakeRoot              Message = "TakeRoot"
	NegativeEvenPower     Message = "NegativeEvenPower"
	RejectRoot            Message = "RejectRoot"
	NeverTrue             Message = "NeverTrue"
	AlwaysTrue            Message = "AlwaysTrue"
	CheckEquation         Message = "CheckEquation"
	CheckValue            Message = "CheckValue"
	CompareSides          Message = "CompareSides"
	Isolate               Message = "Isolate"
	SubstituteInOthers    Message = "SubstituteInOthers"
	SolveFor              Message = "SolveFor"
	SubstituteBack        Message = "SubstituteBack"
	DependentEquations    Message = "DependentEquations"
)

// Derivatives.
const (
	ConstantRule       Message = "ConstantRule"
	PowerRule          Message = "PowerRule"
	ProductRule        Message = "ProductRule"
	QuotientRule       Message = "QuotientRule"
	ChainRule          Message = "ChainRule"
	StandardDerivative Message = "StandardDerivative"
	SumRule            Message = "SumRule"
	DifferentiateAgain Message = "DifferentiateAgain"
)

// Whole numbers and units.
const (
	PrimeFactorization  Message = "PrimeFactorization"
	LowestPowers        Message = "LowestPowers"
	HighestPowers       Message = "HighestPowers"
	DivideWithRemainder Message = "DivideWithRemainder"
	Round               Message = "Round"
	ConversionFactor    Message = "ConversionFactor"
	ApplyConversion     Message = "ApplyConversion"
)

// Physics.
const (
	Givens           Message = "Givens"
	ConvertToSI      Message = "ConvertToSI"
	Formula          Message = "Formula"
	Rearrange        Message = "Rearrange"
	SubstituteValues Message = "SubstituteValues"
	ResultWithUnit   Message = "ResultWithUnit"
)

// Interpretations of word problems.
const (
	ReadAsMath        Message = "ReadAsMath"
	ReadByModel       Message = "ReadByModel"
	ReadAsTotal       Message = "ReadAsTotal"
	ReadAsDifference  Message = "ReadAsDifference"
	ReadAsComparison  Message = "ReadAsComparison"
	ReadAsRemaining   Message = "ReadAsRemaining"
	ReadAsInitial     Message = "ReadAsInitial"
	ReadAsMissingPart Message = "ReadAsMissingPart"
	ReadAsEqualGroups Message = "ReadAsEqualGroups"
	ReadAsGroupCount  Message = "ReadAsGroupCount"
	ReadAsSharing     Message = "ReadAsSharing"
)

// Answers and refusals.
const (
	Or                      Message = "Or"
	And                     Message = "And"
	Yes                     Message = "Yes"
	No                      Message = "No"
	NoSolution              Message = "NoSolution"
	NoRealSolution          Message = "NoRealSolution"
	InfinitelyManySolutions Message = "InfinitelyManySolutions"
	DivisionByZero          Message = "DivisionByZero"
	NotReal                 Message = "NotReal"
	TooLarge                Message = "TooLarge"
	TooDeep                 Message = "TooDeep"
	OutOfReach              Message = "OutOfReach"
	Unclear                 Message = "Unclear"
)

// Quiz questions.
const (
	AskCalculate     Message = "AskCalculate"
	AskSimplify      Message = "AskSimplify"
	AskExpand        Message = "AskExpand"
	AskFactor        Message = "AskFactor"
	AskSolve         Message = "AskSolve"
	AskDifferentiate Message = "AskDifferentiate"
	AskPercent       Message = "AskPercent"
	AskGCD           Message = "AskGCD"
	AskLCM           Message = "AskLCM"
	AskPrimeFactors  Message = "AskPrimeFactors"
	AskRemainder     Message = "AskRemainder"
	AskRound         Message = "AskRound"
	AskConvert       Message = "AskConvert"
	AskPhysics       Message = "AskPhysics"
	AskStickers      Message = "AskStickers"
	AskMarbles       Message = "AskMarbles"
	AskBoxes         Message = "AskBoxes"
	AskSharing       Message = "AskSharing"
)
